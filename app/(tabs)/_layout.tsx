import type { ReactNode } from "react";

import { useDevice } from "@/providers/DeviceContext";

export default function TabsLayout(): ReactNode {
  const { TabBar } = useDevice();
  return <TabBar />;
}

import type { ReactNode } from "react";

import { TabScreen } from "@/components/ui/TabScreen";

export default function PlacesTab(): ReactNode {
  return <TabScreen title="장소" />;
}

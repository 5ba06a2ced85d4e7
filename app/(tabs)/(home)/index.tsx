import type { ReactNode } from "react";

import { TabScreen } from "@/components/ui/TabScreen";

export default function HomeTab(): ReactNode {
  return <TabScreen title="마이도" />;
}

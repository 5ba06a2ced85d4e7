import type { ReactNode } from "react";

import { TabScreen } from "@/components/ui/TabScreen";

export default function LearnTab(): ReactNode {
  return <TabScreen title="학습" />;
}

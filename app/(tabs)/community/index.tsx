import type { ReactNode } from "react";

import { TabScreen } from "@/components/ui/TabScreen";

export default function CommunityTab(): ReactNode {
  return <TabScreen title="커뮤니티" />;
}

import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import type { MemberProfile } from "@/contract/members";

/** Renders nothing unless `role` is "moderator". */
export function StaffBadge({ role }: { role: MemberProfile["role"] | null }): ReactNode {
  return role === "moderator" && <Badge label="운영진" tone="success" />;
}

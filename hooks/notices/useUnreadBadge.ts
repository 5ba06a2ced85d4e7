import { countUnreadNotices } from "@/contract/notices";
import { formatBadgeCount } from "@/services/ui/format";

import { useAccount } from "@/hooks/account/useAccount";
import { useApiQuery } from "@/hooks/api/useApiQuery";

/** Returns the unread notice count as badge text ("3", "99+"), or undefined when it is 0. */
export function useUnreadBadge(): string | undefined {
  const enabled = Boolean(useAccount());
  // Refetched on every focus: without push permission, nothing else invalidates the count.
  const count = useApiQuery(countUnreadNotices, {}, { enabled, staleTime: 0 }).data?.count;
  return formatBadgeCount(count);
}

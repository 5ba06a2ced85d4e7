import { countUnreadMessages } from "@/contract/chats";
import { useAccount } from "@/hooks/account/useAccount";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { formatBadgeCount } from "@/services/ui/format";

/** Returns the unread message count as badge text, or undefined when it is 0. */
export function useUnreadChatBadge(): string | undefined {
  const enabled = Boolean(useAccount());
  return formatBadgeCount(useApiQuery(countUnreadMessages, {}, { enabled }).data?.count);
}

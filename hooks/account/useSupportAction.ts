import { useFeed } from "@/hooks/api/useFeed";
import { openLink } from "@/hooks/navigation/openLink";
import type { Choice } from "@/services/ui/controls";

/** Returns the action that mails the operator, or undefined while `support_email` is unknown. */
export function useSupportAction(): Choice | undefined {
  const email = useFeed("config").value?.support_email;
  return email ? { label: "문의하기", onPress: () => openLink(`mailto:${email}`) } : undefined;
}

import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";

/** Shows the author the moderator's `reason` for hiding a post or comment. */
export function HiddenBanner({ reason }: { reason: string | null }): ReactNode {
  const reasonLine = reason ? `\n사유: ${reason}` : "";
  return (
    <Banner
      tone="warning"
      icon="hidden"
      message={`운영진이 숨겨서 나에게만 보여요.${reasonLine}`}
    />
  );
}

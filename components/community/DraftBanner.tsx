import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { confirm } from "@/stores/ui/dialogs";

interface DraftBannerProps {
  message: string;
  onDiscard(): void;
}

/** Indicates a restored draft, with an action that discards it after confirmation. */
export function DraftBanner({ message, onDiscard }: DraftBannerProps): ReactNode {
  async function discardDraft(): Promise<void> {
    const title = "쓰던 내용을 지울까요?";
    if (await confirm({ title, label: "지우기", destructive: true })) onDiscard();
  }
  return (
    <Banner icon="note" message={message} action={{ label: "새로 쓰기", onPress: discardDraft }} />
  );
}

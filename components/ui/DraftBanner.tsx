import type { ReactNode } from "react";

import { Banner } from "./Banner";
import { confirm } from "@/stores/ui/dialogs";

interface DraftBannerProps {
  message: string;
  discardLabel?: string;
  onDiscard(): void;
}

/** Indicates a restored draft, with an action that discards it after confirmation. */
export function DraftBanner({
  message,
  discardLabel = "새로 쓰기",
  onDiscard,
}: DraftBannerProps): ReactNode {
  async function discardDraft(): Promise<void> {
    const title = "쓰던 내용을 지울까요?";
    if (await confirm({ title, label: "지우기", destructive: true })) onDiscard();
  }
  return (
    <Banner icon="note" message={message} action={{ label: discardLabel, onPress: discardDraft }} />
  );
}

/** Takes the `discardDraft` of `useEditForm`, and renders nothing while that is undefined. */
export function RestoredEditBanner({ onDiscard }: { onDiscard?(): void }): ReactNode {
  if (!onDiscard) return null;
  return (
    <DraftBanner
      message="고치던 내용을 불러왔어요."
      discardLabel="되돌리기"
      onDiscard={onDiscard}
    />
  );
}

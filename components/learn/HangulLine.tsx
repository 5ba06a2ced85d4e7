import type { ReactNode } from "react";

import { AppText, type AppTextProps } from "@/components/ui/AppText";
import { hangulOf } from "@/services/learn/hangul";
import { useReadingStore } from "@/stores/learn/reading";

/** The pronunciation in Hangul, when its switch is on. */
export function HangulLine({ spoken, ...props }: AppTextProps & { spoken: string }): ReactNode {
  if (!useReadingStore((state) => state.hangul)) return null;
  return (
    <AppText variant="caption" ink="muted" {...props}>
      {hangulOf(spoken)}
    </AppText>
  );
}

import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import type { QuizMode } from "@/contract/study";

interface QuizModeButtonsProps {
  readingLabel: string;
  onStart(mode: QuizMode): void;
}

/** The footer that starts a listening or a reading round. */
export function QuizModeButtons({ readingLabel, onStart }: QuizModeButtonsProps): ReactNode {
  return (
    <ButtonRow>
      <Button kind="soft" label="듣고 풀기" onPress={() => onStart("listening")} />
      <Button label={readingLabel} onPress={() => onStart("reading")} />
    </ButtonRow>
  );
}

import { type PropsWithChildren, type ReactNode, useRef } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";

/** Scrolls past the progress bar and the first card's padding, but not its text. */
const MAX_SCROLL_OFFSET = 40;

interface QuestionScreenProps extends PropsWithChildren {
  round: { questionIndex: number; questionCount: number; advanceQuestion(): void };
  /** Set once the question is answered. It is shown above the button that advances the round. */
  feedback: ReactNode;
  /** The footer until `feedback` is set. */
  submitButton?: ReactNode;
}

/** The layout of a word, sentence or kana question. */
export function QuestionScreen({
  round,
  feedback,
  submitButton,
  children,
}: QuestionScreenProps): ReactNode {
  const { questionIndex, questionCount, advanceQuestion } = round;
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const isLastQuestion = questionIndex === questionCount - 1;

  // On a short screen, the feedback takes the space of the last option.
  function scrollToOptions(): void {
    if (feedback) scrollView.current?.scrollTo({ y: MAX_SCROLL_OFFSET });
  }

  return (
    <Screen
      title={`${questionIndex + 1} / ${questionCount}`}
      footer={
        feedback ? (
          <>
            {feedback}
            <Button label={isLastQuestion ? "결과 보기" : "다음"} onPress={advanceQuestion} />
          </>
        ) : (
          submitButton
        )
      }
    >
      <ScrollBody
        key={questionIndex}
        ref={scrollView}
        onLayout={scrollToOptions}
        // Bottom padding would scroll a screen on which every option fits.
        contentContainerStyle={!!feedback && { paddingBottom: 0 }}
      >
        <ProgressBar label="퀴즈 진행" done={questionIndex + 1} total={questionCount} />
        {children}
      </ScrollBody>
    </Screen>
  );
}

import { type PropsWithChildren, type ReactNode, useEffect, useRef } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";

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
  const isAnswered = !!feedback;

  // An answer reveals the reading in the first card, which a short screen may have scrolled past.
  useEffect(() => {
    if (isAnswered) scrollView.current?.scrollTo({ y: 0 });
  }, [isAnswered]);

  return (
    <Screen
      title={`${questionIndex + 1} / ${questionCount}`}
      footer={
        isAnswered ? (
          <>
            {feedback}
            <Button label={isLastQuestion ? "결과 보기" : "다음"} onPress={advanceQuestion} />
          </>
        ) : (
          submitButton
        )
      }
    >
      <ScrollBody key={questionIndex} ref={scrollView}>
        <ProgressBar label="퀴즈 진행" done={questionIndex + 1} total={questionCount} />
        {children}
      </ScrollBody>
    </Screen>
  );
}

import type { PropsWithChildren, ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";

interface IntroScreenProps extends PropsWithChildren {
  title: string;
  onStart(): void;
}

/** Teaches a round's new words or kana before they are asked. */
export function IntroScreen({ title, onStart, children }: IntroScreenProps): ReactNode {
  return (
    <Screen title={title} footer={<Button label="문제 풀기" onPress={onStart} />}>
      <ScrollBody>
        <Footnote>먼저 듣고 따라 읽어 보세요. 곧 문제로 나와요.</Footnote>
        {children}
      </ScrollBody>
    </Screen>
  );
}

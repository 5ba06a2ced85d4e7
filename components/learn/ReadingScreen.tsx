import { type ComponentProps, type ReactNode, useState } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { Sheet } from "@/components/ui/Sheet";

import { ReadingSwitches } from "./ReadingSwitches";

type ReadingScreenProps = Omit<ComponentProps<typeof Screen>, "actions">;

/** A `Screen` whose header button opens the furigana and Hangul switches. */
export function ReadingScreen({ children, ...props }: ReadingScreenProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Screen
      {...props}
      actions={
        <IconButton
          icon="translate"
          label="읽기 도움"
          size={24}
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      {children}
      {isSheetOpen && (
        <Sheet title="읽기 도움" onClose={() => setIsSheetOpen(false)}>
          <ReadingSwitches />
        </Sheet>
      )}
    </Screen>
  );
}

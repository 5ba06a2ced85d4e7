import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { GAP } from "@/constants/spacing";

interface MissingWordNoteProps {
  word: string | undefined;
  /** For a note that follows its row instead of being inside it. */
  isBelowRow?: boolean;
}

/** Names the `word` of the query that a result lacks. Renders nothing if it is undefined. */
export function MissingWordNote({ word, isBelowRow }: MissingWordNoteProps): ReactNode {
  if (!word) return null;
  return (
    <AppText variant="caption" ink="muted" bold style={isBelowRow && styles.belowRow}>
      {`‘${word}’ 빼고 찾은 결과예요`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  belowRow: { marginTop: -GAP.sm, paddingHorizontal: GAP.lg, paddingBottom: GAP.md },
});

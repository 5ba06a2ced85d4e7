import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import type { Utterance } from "@/content/learning/types";

import { HangulLine } from "./HangulLine";
import { RubyText } from "./RubyText";

interface UtteranceTextProps {
  utterance: Utterance;
  size?: number;
}

/** Japanese, how it sounds and what it means. */
export function UtteranceText({ utterance, size }: UtteranceTextProps): ReactNode {
  const { ja, reading, spoken, ko } = utterance;
  return (
    <View style={styles.lines}>
      <RubyText ja={ja} reading={reading} size={size} bold />
      <HangulLine spoken={spoken} />
      <AppText>{ko}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flexGrow: 1, flexShrink: 1, gap: 3 },
});

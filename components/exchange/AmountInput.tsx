import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { AppTextInput } from "@/components/ui/AppTextInput";
import { Button } from "@/components/ui/Button";
import { FieldError } from "@/components/ui/Footnote";
import { IconButton } from "@/components/ui/IconButton";
import { Inline } from "@/components/ui/Inline";
import { GAP } from "@/constants/spacing";
import { TYPE_SCALE } from "@/constants/typeScale";
import { usePalette } from "@/hooks/ui/usePalette";
import { groupDigits } from "@/services/exchange/exchange";

/** The number pad has no keys for these. */
const UNIT_KEYS = ["만", "천"];

interface AmountInputProps {
  label: string;
  text: string;
  error?: string;
  onChange(text: string): void;
}

export function AmountInput({ label, text, error, onChange }: AmountInputProps): ReactNode {
  const palette = usePalette();
  return (
    <View>
      <AppText variant="caption" ink="muted">
        {label}
      </AppText>
      <Inline gap={0}>
        <AppTextInput
          aria-label={label}
          inputMode="decimal"
          placeholder="금액 입력"
          value={text}
          onChangeText={(editedText) => onChange(groupDigits(editedText))}
          maxFontSizeMultiplier={1.3}
          style={[styles.input, { color: palette.text }]}
        />
        {text !== "" && (
          <IconButton
            icon="closeCircle"
            label="금액 지우기"
            ink="muted"
            size={22}
            onPress={() => onChange("")}
          />
        )}
      </Inline>
      <Inline gap={GAP.sm}>
        {UNIT_KEYS.map((unit) => (
          <Button
            key={unit}
            kind="neutral"
            small
            label={unit}
            onPress={() => onChange(text + unit)}
          />
        ))}
      </Inline>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: 52,
    padding: 0,
    fontSize: TYPE_SCALE.figure.fontSize,
    fontWeight: "700",
  },
});

import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { GAP, TOUCH_TARGET } from "@/constants/spacing";
import { TYPE_SCALE } from "@/constants/typeScale";
import { usePalette } from "@/hooks/ui/usePalette";

import { AppTextInput } from "./AppTextInput";
import { FieldError } from "./Footnote";
import { IconButton } from "./IconButton";
import { Inline } from "./Inline";

interface ComposerProps extends ComponentProps<typeof AppTextInput> {
  value: string;
  /** A new key remounts the input: an IME re-inserts its composing syllable into one that is only cleared. */
  inputKey: number;
  leading: ReactNode;
  error?: string;
  isSending?: boolean;
  isSendDisabled?: boolean;
  onSend(): void;
}

/** A growing text input and its send button, for a screen's footer. */
export function Composer({
  inputKey,
  leading,
  error,
  isSending,
  isSendDisabled,
  onSend,
  ...inputProps
}: ComposerProps): ReactNode {
  const { fill: backgroundColor, text: color } = usePalette();
  return (
    <>
      <FieldError message={error} />
      <Inline gap={GAP.sm} style={styles.row}>
        {leading}
        <AppTextInput
          key={inputKey}
          multiline
          readOnly={isSending}
          {...inputProps}
          style={[styles.input, { backgroundColor, color }]}
        />
        <IconButton
          icon="send"
          label="보내기"
          ink="onSolid"
          ground="solid"
          repeatable
          busy={isSending}
          disabled={isSendDisabled || inputProps.value.trim() === ""}
          onPress={onSend}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-end" },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 3 * TOUCH_TARGET,
    paddingHorizontal: GAP.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: TOUCH_TARGET / 2,
    fontSize: TYPE_SCALE.body.fontSize,
  },
});

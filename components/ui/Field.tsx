import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, type TextInput, type TextInputProps, View } from "react-native";

import { GAP, RADIUS } from "@/constants/spacing";
import { TYPE_SCALE } from "@/constants/typeScale";
import { usePalette } from "@/hooks/ui/usePalette";

import { AppTextInput } from "./AppTextInput";
import { FieldError, Footnote } from "./Footnote";
import { Inline } from "./Inline";

interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a form's control, and the error or hint below it. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: LabelledProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.labelled}>
      <Footnote bold>{label}</Footnote>
      {children}
      {hint && !error ? <Footnote>{hint}</Footnote> : <FieldError message={error} />}
    </View>
  );
}

// `maxLength` is left out: it cuts Hangul that is being composed. A schema reports the length.
export interface FieldProps extends LabelledProps, Omit<TextInputProps, "maxLength"> {
  ref?: Ref<TextInput>;
  /** A control rendered to the right of the input. */
  trailing?: ReactNode;
}

export function Field({ label, hint, error, trailing, style, ...props }: FieldProps): ReactNode {
  const palette = usePalette();
  const [hasFocus, setHasFocus] = useState(false);
  const borderColor = palette[error ? "danger" : hasFocus ? "tint" : "card"];
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Inline gap={GAP.sm}>
        <AppTextInput
          aria-label={label}
          {...props}
          onFocus={() => setHasFocus(true)}
          onBlur={(event) => {
            setHasFocus(false);
            props.onBlur?.(event);
          }}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            { backgroundColor: palette.card, borderColor, color: palette.text },
            style,
          ]}
        />
        {trailing}
      </Inline>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  labelled: { gap: 6 },
  input: {
    flex: 1,
    minHeight: 52,
    paddingHorizontal: GAP.lg,
    paddingVertical: GAP.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
    fontSize: TYPE_SCALE.body.fontSize,
  },
  multiline: { minHeight: 140, textAlignVertical: "top" },
});

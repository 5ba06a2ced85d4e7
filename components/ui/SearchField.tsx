import type { ReactNode } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { GAP, RADIUS, TOUCH_TARGET } from "@/constants/spacing";
import { MAX_FONT_SCALE, TYPE_SCALE } from "@/constants/typeScale";
import { usePalette } from "@/hooks/ui/usePalette";

import { FieldError } from "./Footnote";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Inline } from "./Inline";

interface SearchFieldProps extends Pick<TextInputProps, "autoFocus" | "onSubmitEditing"> {
  placeholder: string;
  value: string;
  error?: string;
  onChangeText(text: string): void;
}

export function SearchField({ error, ...props }: SearchFieldProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <Inline style={[styles.capsule, { backgroundColor: palette.fill }]}>
        <Icon name="search" size={22} ink="muted" />
        <TextInput
          role="searchbox"
          aria-label={props.placeholder}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          placeholderTextColor={palette.muted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...props}
          style={[styles.input, { color: palette.text }]}
        />
        {props.value !== "" && (
          <IconButton
            icon="closeCircle"
            label="검색어 지우기"
            ink="muted"
            size={20}
            onPress={() => props.onChangeText("")}
          />
        )}
      </Inline>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: GAP.xs },
  capsule: { paddingLeft: GAP.md, borderRadius: RADIUS.capsule },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, fontSize: TYPE_SCALE.body.fontSize },
});

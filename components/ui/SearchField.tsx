import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GAP, RADIUS, TOUCH_TARGET } from "@/constants/spacing";
import { TYPE_SCALE } from "@/constants/typeScale";
import { usePalette } from "@/hooks/ui/usePalette";

import { AppTextInput } from "./AppTextInput";
import { FieldError } from "./Footnote";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Inline } from "./Inline";

export interface SearchFieldProps {
  placeholder: string;
  value: string;
  error?: string;
  autoFocus?: boolean;
  onChangeText(text: string): void;
  onSubmitEditing?(): void;
}

export function SearchField({ error, ...props }: SearchFieldProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <Inline style={[styles.capsule, { backgroundColor: palette.fill }]}>
        <Icon name="search" size={22} ink="muted" />
        <AppTextInput
          role="searchbox"
          aria-label={props.placeholder}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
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
  input: { flex: 1, minHeight: TOUCH_TARGET, fontSize: TYPE_SCALE.body.fontSize },
});

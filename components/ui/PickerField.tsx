import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/icons";
import { GAP, RADIUS } from "@/constants/spacing";
import { useAssertOutsideSheet } from "@/hooks/ui/useAssertOutsideSheet";
import { usePalette } from "@/hooks/ui/usePalette";
import type { PickerProps } from "@/services/ui/controls";

import { AppText } from "./AppText";
import { Labelled } from "./Field";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Touchable } from "./Touchable";

export interface PickedValueProps {
  label: string;
  hint?: string;
  error?: string;
  onChange(value: string): void;
  /** Adds a clear button, for an optional value. */
  onClear?(): void;
}

interface PickerFieldProps extends PickedValueProps {
  icon: IconName;
  /** Null or "" while the field is empty. */
  formattedValue: string | null;
  renderPicker(props: Omit<PickerProps, "initialValue">): ReactNode;
}

/** The shared part of `DateField` and `TimeField`: shows the value and opens a picker. */
export function PickerField({
  label,
  hint,
  error,
  icon,
  formattedValue,
  renderPicker,
  onChange,
  onClear,
}: PickerFieldProps): ReactNode {
  useAssertOutsideSheet("PickerField");
  const { card, danger } = usePalette();
  const [isPicking, setIsPicking] = useState(false);
  const title = `${label.replace(" (선택)", "")} 고르기`;
  const canClear = !!formattedValue && !!onClear;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function handlePick(value: string): void {
    setIsPicking(false);
    onChange(value);
  }

  return (
    <Labelled label={label} hint={hint} error={error}>
      <View style={[styles.control, { backgroundColor: card, borderColor: error ? danger : card }]}>
        <Touchable
          aria-label={`${label}, ${formattedValue || "고르기"}`}
          onPress={openPicker}
          style={styles.trigger}
        >
          <AppText ink={formattedValue ? "text" : "muted"} style={styles.text}>
            {formattedValue || title}
          </AppText>
          {!canClear && <Icon name={icon} size={22} />}
        </Touchable>
        {canClear && (
          <IconButton
            icon="closeCircle"
            label={`${label} 지우기`}
            ink="muted"
            size={20}
            onPress={onClear}
          />
        )}
      </View>
      {isPicking &&
        renderPicker({ title, onPick: handlePick, onCancel: () => setIsPicking(false) })}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
    overflow: "hidden",
  },
  trigger: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    minHeight: 49,
    paddingHorizontal: GAP.lg,
  },
  text: { flex: 1 },
});

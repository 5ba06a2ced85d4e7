import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Surface } from "@/components/ui/Surface";
import { Touchable } from "@/components/ui/Touchable";
import { GAP, RADIUS, TOUCH_TARGET } from "@/constants/spacing";
import { usePalette } from "@/hooks/ui/usePalette";
import type { PickerProps } from "@/services/ui/controls";

function createOptions(count: number, step: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index * step).padStart(2, "0"));
}

const HOURS = createOptions(24, 1);
const MINUTES = createOptions(12, 5);

interface OptionGridProps {
  options: string[];
  unit: string;
  value: string;
  onChange(value: string): void;
}

function OptionGrid({ options, unit, value, onChange }: OptionGridProps): ReactNode {
  const { solid } = usePalette();
  return (
    <Surface role="radiogroup" aria-label={unit} style={styles.grid}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.cell, option === value && { backgroundColor: solid }]}
        >
          <AppText variant="label" ink={option === value ? "onSolid" : "text"}>
            {option + unit}
          </AppText>
        </Touchable>
      ))}
    </Surface>
  );
}

export function BrowserTimePicker({
  title,
  initialValue,
  onPick,
  onCancel,
}: PickerProps): ReactNode {
  const [hour, setHour] = useState(initialValue.slice(0, 2));
  const [minute, setMinute] = useState(initialValue.slice(3));
  return (
    <Sheet title={title} onClose={onCancel}>
      <OptionGrid options={HOURS} unit="시" value={hour} onChange={setHour} />
      <OptionGrid options={MINUTES} unit="분" value={minute} onChange={setMinute} />
      <Button label="확인" onPress={() => onPick(`${hour}:${minute}`)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 0, padding: GAP.sm },
  cell: {
    alignItems: "center",
    justifyContent: "center",
    width: "16.66%",
    height: TOUCH_TARGET,
    borderRadius: RADIUS.control,
  },
});

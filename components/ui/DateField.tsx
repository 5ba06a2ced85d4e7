import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { GAP, RADIUS } from "@/constants/spacing";
import type { JapanDate } from "@/contract/japanTime";
import { usePalette } from "@/hooks/ui/usePalette";
import { formatDay } from "@/services/ui/format";

import { AppText } from "./AppText";
import { Calendar } from "./Calendar";
import { Labelled } from "./Field";
import { Icon } from "./Icon";
import { Sheet } from "./Sheet";
import { Touchable } from "./Touchable";

interface DateFieldProps {
  label: string;
  value: JapanDate | null;
  earliest?: JapanDate;
  error?: string;
  onChange(date: JapanDate): void;
}

/** A form's date, picked from a calendar in a sheet. */
export function DateField({ label, value, earliest, error, onChange }: DateFieldProps): ReactNode {
  const { card, danger } = usePalette();
  const [isPicking, setIsPicking] = useState(false);
  const prompt = `${label} 고르기`;

  function pick(date: JapanDate): void {
    setIsPicking(false);
    onChange(date);
  }

  return (
    <Labelled label={label} error={error}>
      <Touchable
        aria-label={value ? `${label}, ${formatDay(value)}` : prompt}
        onPress={() => setIsPicking(true)}
        style={[styles.control, { backgroundColor: card, borderColor: error ? danger : card }]}
      >
        <AppText ink={value ? "text" : "muted"} style={styles.text}>
          {value ? formatDay(value) : prompt}
        </AppText>
        <Icon name="calendar" size={22} />
      </Touchable>
      {isPicking && (
        <Sheet title={prompt} onClose={() => setIsPicking(false)}>
          <Calendar value={value} earliest={earliest} onChange={pick} />
        </Sheet>
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 52,
    paddingHorizontal: GAP.lg,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
});

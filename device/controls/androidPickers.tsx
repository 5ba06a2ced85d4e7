import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import moment from "moment";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { JapanDate } from "@/contract/japanTime";
import { usePalette } from "@/hooks/ui/usePalette";
import type { DatePickerProps, PickerProps } from "@/services/ui/controls";

/** A date without a daylight saving transition, so that every time of day exists on it. */
const REFERENCE_DATE = "2025-01-15";

/** Material's dialogs take no time zone, so Japan's date and time are passed as the phone's own. */
function createLocalDate(date: JapanDate, time = "12:00"): Date {
  return moment(`${date}T${time}`).toDate();
}

function PickerDialog(props: ComponentProps<typeof DateTimePicker>): ReactNode {
  return (
    <DateTimePicker
      accentColor={usePalette().tint}
      positiveButton={{ label: "확인" }}
      negativeButton={{ label: "취소" }}
      style={styles.host}
      {...props}
    />
  );
}

export function AndroidDatePicker({
  initialValue,
  earliest,
  latest,
  onPick,
  onCancel,
}: DatePickerProps): ReactNode {
  return (
    <PickerDialog
      mode="date"
      value={createLocalDate(initialValue)}
      minimumDate={earliest ? createLocalDate(earliest) : undefined}
      maximumDate={latest ? createLocalDate(latest) : undefined}
      onValueChange={(_event, date) => onPick(moment(date).format("YYYY-MM-DD"))}
      onDismiss={onCancel}
    />
  );
}

export function AndroidTimePicker({ initialValue, onPick, onCancel }: PickerProps): ReactNode {
  return (
    <PickerDialog
      mode="time"
      is24Hour={false}
      value={createLocalDate(REFERENCE_DATE, initialValue)}
      onValueChange={(_event, date) => onPick(moment(date).format("HH:mm"))}
      onDismiss={onCancel}
    />
  );
}

const styles = StyleSheet.create({
  // The dialog has its own window. Its empty host view must not add a gap to the form.
  host: { position: "absolute" },
});

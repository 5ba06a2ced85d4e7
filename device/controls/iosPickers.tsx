import { BottomSheet } from "@expo/ui/community/bottom-sheet";
import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { useIsFocused } from "expo-router";
import { type ComponentProps, type ReactNode, use, useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { SheetHeader } from "@/components/ui/SheetHeader";
import { GAP } from "@/constants/spacing";
import { inJapan, japanDate, startOfDate } from "@/contract/japanTime";
import { usePalette } from "@/hooks/ui/usePalette";
import { useToday } from "@/hooks/ui/useToday";
import { ChildSheetContext } from "@/providers/ChildSheetContext";
import type { DatePickerProps, PickerProps } from "@/services/ui/controls";

interface PickerSheetProps extends Pick<
  ComponentProps<typeof DateTimePicker>,
  "mode" | "display" | "minimumDate" | "maximumDate"
> {
  title: string;
  initialInstant: Date;
  onPick(instant: Date): void;
  onCancel(): void;
}

/** Reports the result after the sheet's dismissal, since the caller then unmounts it. */
function PickerSheet({
  title,
  initialInstant,
  onPick,
  onCancel,
  ...pickerProps
}: PickerSheetProps): ReactNode {
  const { tint } = usePalette();
  const [instant, setInstant] = useState(initialInstant);
  const [status, setStatus] = useState<"open" | "confirmed" | "cancelled">("open");
  const isFocused = useIsFocused();
  const setHasChildSheet = use(ChildSheetContext);
  useEffect(() => {
    setHasChildSheet?.(true);
    return () => setHasChildSheet?.(false);
  }, [setHasChildSheet]);

  return (
    <BottomSheet
      index={status === "open" && isFocused ? 0 : -1}
      enablePanDownToClose
      onClose={() => (status === "confirmed" ? onPick(instant) : onCancel())}
    >
      <SheetHeader title={title} onClose={() => setStatus("cancelled")} />
      <DateTimePicker
        {...pickerProps}
        value={instant}
        locale="ko_KR"
        timeZoneName="Asia/Tokyo"
        accentColor={tint}
        onValueChange={(_event, nextInstant) => setInstant(nextInstant)}
      />
      <Button label="확인" onPress={() => setStatus("confirmed")} style={styles.confirmButton} />
    </BottomSheet>
  );
}

export function IosDatePicker({
  initialValue,
  earliest,
  latest,
  onPick,
  ...props
}: DatePickerProps): ReactNode {
  return (
    <PickerSheet
      {...props}
      mode="date"
      display="inline"
      initialInstant={startOfDate(initialValue).toDate()}
      minimumDate={earliest ? startOfDate(earliest).toDate() : undefined}
      maximumDate={latest ? startOfDate(latest).endOf("day").toDate() : undefined}
      onPick={(instant) => onPick(japanDate(instant))}
    />
  );
}

export function IosTimePicker({ initialValue, onPick, ...props }: PickerProps): ReactNode {
  const today = useToday();
  return (
    <PickerSheet
      {...props}
      mode="time"
      display="spinner"
      initialInstant={new Date(`${today}T${initialValue}:00+09:00`)}
      onPick={(instant) => onPick(inJapan(instant).format("HH:mm"))}
    />
  );
}

const styles = StyleSheet.create({
  confirmButton: { margin: GAP.lg },
});

import type { ReactNode } from "react";

import type { JapanDate } from "@/contract/japanTime";
import { useToday } from "@/hooks/ui/useToday";
import { useDevice } from "@/providers/DeviceContext";
import { formatDay } from "@/services/ui/format";

import { type PickedValueProps, PickerField } from "./PickerField";

interface DateFieldProps extends PickedValueProps {
  /** Null or "" while the field is empty. */
  value: JapanDate | null;
  earliest?: JapanDate;
  /** Must not be before `earliest`. */
  latest?: JapanDate;
}

function clampDate(date: JapanDate, earliest?: JapanDate, latest?: JapanDate): JapanDate {
  if (earliest && date < earliest) return earliest;
  return latest && date > latest ? latest : date;
}

/** A form's date in Japan, from the system's picker. */
export function DateField({ value, earliest, latest, ...props }: DateFieldProps): ReactNode {
  const { DatePicker } = useDevice().controls;
  const today = useToday();
  const initialValue = clampDate(value || today, earliest, latest);
  return (
    <PickerField
      {...props}
      icon="calendar"
      formattedValue={value && formatDay(value)}
      renderPicker={(pickerProps) => (
        <DatePicker
          {...pickerProps}
          initialValue={initialValue}
          earliest={earliest}
          latest={latest}
        />
      )}
    />
  );
}

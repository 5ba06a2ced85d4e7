import type { ReactNode } from "react";

import { timeField } from "@/contract/planTime";
import { useDevice } from "@/providers/DeviceContext";
import { isPhoneOnJapanTime } from "@/services/ui/format";

import { type PickedValueProps, PickerField } from "./PickerField";

const DEFAULT_TIME = "12:00";

interface TimeFieldProps extends PickedValueProps {
  /** HH:mm. Null or "" while the field is empty. */
  value: string | null;
}

/** A form's time of day in Japan, from the system's picker. */
export function TimeField({ value, ...props }: TimeFieldProps): ReactNode {
  const { TimePicker } = useDevice().controls;
  // A draft stored by version 1.0.0 can hold free text, which is shown until a time is picked.
  const initialValue = timeField.safeParse(value).data ?? DEFAULT_TIME;
  return (
    <PickerField
      hint={isPhoneOnJapanTime() ? undefined : "일본 시간 기준이에요"}
      {...props}
      icon="clock"
      formattedValue={value}
      renderPicker={(pickerProps) => <TimePicker {...pickerProps} initialValue={initialValue} />}
    />
  );
}

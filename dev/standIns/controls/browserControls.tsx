import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { Sheet } from "@/components/ui/Sheet";
import { Touchable } from "@/components/ui/Touchable";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import type { Controls, DatePickerProps, MenuProps } from "@/services/ui/controls";
import { showMenu } from "@/stores/ui/dialogs";

import { BrowserAlert } from "./BrowserAlert";
import { BrowserSegments } from "./BrowserSegments";
import { BrowserTimePicker } from "./BrowserTimePicker";
import { Calendar } from "./Calendar";

function BrowserMenu({ label, choices, children }: MenuProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => showMenu(label, choices)}>
      {children}
    </Touchable>
  );
}

function BrowserDatePicker({
  title,
  initialValue,
  onPick,
  onCancel,
  ...range
}: DatePickerProps): ReactNode {
  return (
    <Sheet title={title} onClose={onCancel}>
      <Calendar {...range} value={initialValue} onChange={onPick} />
    </Sheet>
  );
}

function BrowserBackButton(): ReactNode {
  return <IconButton icon="back" label="뒤로" size={22} onPress={useGoBack()} />;
}

export const browserControls: Controls = {
  Alert: BrowserAlert,
  Menu: BrowserMenu,
  SegmentedControl: BrowserSegments,
  DatePicker: BrowserDatePicker,
  TimePicker: BrowserTimePicker,
  BackButton: BrowserBackButton,
};

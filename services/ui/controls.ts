import type { ComponentType, ReactNode } from "react";

import type { IconName } from "@/constants/icons";
import type { JapanDate } from "@/contract/japanTime";

export interface Choice {
  label: string;
  destructive?: boolean;
  onPress(): void;
}

export interface MenuChoice extends Choice {
  icon: IconName;
}

export interface AlertProps {
  title: string;
  message?: string;
  /** The alert adds a cancel button to these. */
  choices: Choice[];
  cancelLabel: string;
  onCancel(): void;
}

export interface MenuProps {
  /** The trigger's accessibility label. */
  label: string;
  choices: MenuChoice[];
  /** The trigger's content. */
  children: ReactNode;
}

export interface SegmentedControlProps {
  labels: string[];
  selectedIndex: number;
  onSelect(index: number): void;
}

/** A picker is open while it is mounted, and calls either `onPick` or `onCancel`. */
export interface PickerProps {
  title: string;
  /** YYYY-MM-DD for a date and HH:mm for a time, in Japan time. */
  initialValue: string;
  onPick(value: string): void;
  onCancel(): void;
}

export interface DatePickerProps extends PickerProps {
  earliest?: JapanDate;
  latest?: JapanDate;
}

/** The system's controls. Screens use them through components/ui/ and stores/ui/dialogs. */
export interface Controls {
  Alert: ComponentType<AlertProps>;
  Menu: ComponentType<MenuProps>;
  SegmentedControl: ComponentType<SegmentedControlProps>;
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<PickerProps>;
  /** Replaces the stack header's own back button. */
  BackButton?: ComponentType;
}

import { Platform } from "react-native";

import type { Controls } from "@/services/ui/controls";

import { AndroidDatePicker, AndroidTimePicker } from "./androidPickers";
import { IosDatePicker, IosTimePicker } from "./iosPickers";
import { NativeAlert } from "./NativeAlert";
import { NativeMenu } from "./NativeMenu";
import { NativeSegmentedControl } from "./NativeSegmentedControl";

export const nativeControls: Controls = {
  Alert: NativeAlert,
  Menu: NativeMenu,
  SegmentedControl: NativeSegmentedControl,
  DatePicker: Platform.OS === "ios" ? IosDatePicker : AndroidDatePicker,
  TimePicker: Platform.OS === "ios" ? IosTimePicker : AndroidTimePicker,
};

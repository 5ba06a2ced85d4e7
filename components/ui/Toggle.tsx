import type { ReactNode } from "react";
import { Switch } from "react-native";

import { usePalette } from "@/hooks/usePalette";

interface ToggleProps {
  /** The accessibility label. */
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  const palette = usePalette();
  // react-native-web reads the thumb colour of the on state from `activeThumbColor`.
  const thumbColors = { thumbColor: palette.onSolid, activeThumbColor: palette.onSolid };
  return (
    <Switch
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      trackColor={{ true: palette.solid, false: palette.separator }}
      {...thumbColors}
    />
  );
}

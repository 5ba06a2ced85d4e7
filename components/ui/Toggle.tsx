import type { ReactNode } from "react";
import { Switch } from "react-native";

import { usePalette } from "@/hooks/ui/usePalette";

interface ToggleProps {
  /** The accessibility label. */
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  const palette = usePalette();
  return (
    <Switch
      // Switch ignores `aria-label`.
      accessibilityLabel={label}
      value={isOn}
      onValueChange={onChange}
      trackColor={{ true: palette.solid, false: palette.separator }}
      thumbColor={palette.onSolid}
    />
  );
}

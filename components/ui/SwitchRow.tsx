import type { ReactNode } from "react";
import { Switch } from "react-native";

import { usePalette } from "@/hooks/usePalette";

import { Row } from "./Row";

interface SwitchRowProps {
  title: string;
  detail?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ title, detail, isOn, onChange }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  // react-native-web colours the thumb of a switch that is on through a prop of its own.
  const thumb = { thumbColor: palette.onSolid, activeThumbColor: palette.onSolid };
  return (
    <Row
      title={title}
      detail={detail}
      trailing={
        <Switch
          aria-label={title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ true: palette.solid, false: palette.separator }}
          {...thumb}
        />
      }
    />
  );
}

import type { ReactNode } from "react";

import { Chip, ChipBar } from "./Chip";

interface ChipSelectProps<Value extends string> {
  /** The label of each value, in display order. */
  labels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function ChipSelect<Value extends string>({
  labels,
  value,
  onChange,
}: ChipSelectProps<Value>): ReactNode {
  return (
    <ChipBar>
      {(Object.keys(labels) as Value[]).map((option) => (
        <Chip
          key={option}
          label={labels[option]}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipBar>
  );
}

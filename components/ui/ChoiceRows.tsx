import type { ReactNode } from "react";

import { Row } from "./Row";
import { RowGroup } from "./RowGroup";
import { Tick } from "./Tick";
import { Touchable } from "./Touchable";

interface ChoiceRowsProps<Value extends string> {
  /** The label of each value, in the order shown. */
  labels: Record<Value, string>;
  value: NoInfer<Value> | null | undefined;
  onChange(value: Value): void;
}

/** A card of rows, of which one is ticked. */
export function ChoiceRows<Value extends string>({
  labels,
  value,
  onChange,
}: ChoiceRowsProps<Value>): ReactNode {
  return (
    <RowGroup>
      {(Object.keys(labels) as Value[]).map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
        >
          <Row title={labels[option]} leading={<Tick isOn={option === value} />} />
        </Touchable>
      ))}
    </RowGroup>
  );
}

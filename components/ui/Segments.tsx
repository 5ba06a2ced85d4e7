import type { ReactNode } from "react";

import { useAssertOutsideSheet } from "@/hooks/ui/useAssertOutsideSheet";
import { useDevice } from "@/providers/DeviceContext";

interface SegmentsProps<Value extends string> {
  /** The label of each value, in the order shown. */
  labels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

/** The system's segmented control, for two to four short labels. */
export function Segments<Value extends string>({
  labels,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  useAssertOutsideSheet("Segments");
  const { SegmentedControl } = useDevice().controls;
  const values = Object.keys(labels) as Value[];
  return (
    <SegmentedControl
      labels={Object.values(labels)}
      selectedIndex={values.indexOf(value)}
      onSelect={(index) => onChange(values[index] ?? value)}
    />
  );
}

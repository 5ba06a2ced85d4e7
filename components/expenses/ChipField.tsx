import type { ReactNode } from "react";

import { Chip } from "@/components/ui/Chip";
import { Labelled } from "@/components/ui/Field";
import { Inline } from "@/components/ui/Inline";
import { GAP } from "@/constants/spacing";

interface ChipFieldProps<Id> {
  label: string;
  error?: string;
  options: { id: Id; name: string }[];
  selectedIds: Id[];
  onPress(id: Id): void;
}

/** A form's choice of one or several `options`. */
export function ChipField<Id>({
  options,
  selectedIds,
  onPress,
  ...labelProps
}: ChipFieldProps<Id>): ReactNode {
  return (
    <Labelled {...labelProps}>
      <Inline wrap gap={GAP.sm} role="group" aria-label={labelProps.label}>
        {options.map(({ id, name }) => (
          <Chip
            key={String(id)}
            label={name}
            selected={selectedIds.includes(id)}
            onPress={() => onPress(id)}
          />
        ))}
      </Inline>
    </Labelled>
  );
}

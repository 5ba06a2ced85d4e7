import type { ReactNode } from "react";

import { Chip } from "@/components/ui/Chip";
import { Labelled } from "@/components/ui/Field";
import { Inline } from "@/components/ui/Inline";
import { GAP } from "@/constants/spacing";
import { type Department, DEPARTMENT_NAMES, DEPARTMENTS } from "@/contract/departments";

interface DepartmentsFieldProps {
  value: Department[];
  onChange(value: Department[]): void;
}

export function DepartmentsField({ value, onChange }: DepartmentsFieldProps): ReactNode {
  function toggleDepartment(department: Department): void {
    const others = value.filter((other) => other !== department);
    onChange(value.includes(department) ? others : [...others, department]);
  }

  return (
    <Labelled label="진료과 (선택)">
      <Inline wrap gap={GAP.sm}>
        {DEPARTMENTS.map((department) => (
          <Chip
            key={department}
            label={DEPARTMENT_NAMES[department].ko}
            selected={value.includes(department)}
            onPress={() => toggleDepartment(department)}
          />
        ))}
      </Inline>
    </Labelled>
  );
}

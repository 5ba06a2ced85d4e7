import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { DEPARTMENTS } from "@/contract/departments";
import { isOpenAt } from "@/contract/openingHours";
import { useCurrentMinute } from "@/hooks/ui/useCurrentMinute";
import type { PlaceEntry } from "@/services/places/placeEntry";
import { formatDepartments } from "@/services/places/placeFormat";

/** Names the departments that are open while the rest of `entry` is not. */
export function OpenDepartments({ entry }: { entry: PlaceEntry }): ReactNode {
  const now = useCurrentMinute();
  const departments = DEPARTMENTS.filter((id) =>
    isOpenAt(entry.hoursByDepartment?.[id] ?? null, now),
  );
  if (departments.length === 0 || isOpenAt(entry.hours, now)) return null;
  return (
    <AppText variant="caption" ink="success" bold>
      {`${formatDepartments(departments)} 접수 중`}
    </AppText>
  );
}

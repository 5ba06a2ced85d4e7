import type { ReactNode } from "react";

import { LinkRow } from "@/components/navigation/LinkRow";
import { SHORTCUTS } from "@/constants/shortcuts";
import { useToday } from "@/hooks/ui/useToday";
import { type Deadline, formatDeadlineDetail } from "@/services/checklists/deadlines";

import { DueBadge } from "./DueBadge";

export function DeadlineRow({ deadline }: { deadline: Deadline }): ReactNode {
  return (
    <LinkRow
      {...SHORTCUTS.deadlines}
      small
      title={deadline.title}
      detail={formatDeadlineDetail(deadline, useToday())}
      badge={<DueBadge dueDate={deadline} />}
      href={deadline.path}
    />
  );
}

import type { ReactNode } from "react";

import { LinkRow } from "./LinkRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { type ShortcutId, SHORTCUTS } from "@/constants/shortcuts";

export function ShortcutGroup({ ids }: { ids: readonly ShortcutId[] }): ReactNode {
  return (
    <RowGroup>
      {ids.map((id) => (
        <LinkRow key={id} {...SHORTCUTS[id]} />
      ))}
    </RowGroup>
  );
}

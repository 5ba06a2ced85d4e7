import type { ReactNode } from "react";

import { LinkRow } from "@/components/navigation/LinkRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SHORTCUTS } from "@/constants/shortcuts";
import { useToday } from "@/hooks/ui/useToday";
import { usePutOutDate } from "@/hooks/waste/usePutOutDate";
import {
  formatCollectionDate,
  formatStreamNames,
  listCollections,
} from "@/services/waste/collectionDays";
import { useCollectionDayStore } from "@/stores/waste/collectionDays";

/** Shows what goes out next. With no weekday set it is an invitation, or nothing if `hideUnset`. */
export function NextCollectionCard({ hideUnset }: { hideUnset?: boolean }): ReactNode {
  const weekdaysByStream = useCollectionDayStore((state) => state.weekdaysByStream);
  const today = useToday();
  const upcoming = listCollections(weekdaysByStream, usePutOutDate(), 2);
  // Today's waste may be out already, so the collection after it is shown too.
  const collections = upcoming[0]?.date === today ? upcoming : upcoming.slice(0, 1);
  const isUnset = collections.length === 0;
  if (isUnset && hideUnset) return null;

  return (
    <RowGroup>
      {isUnset && <LinkRow {...SHORTCUTS.collectionDays} />}
      {collections.map(({ date, streams }) => (
        <LinkRow
          key={date}
          {...SHORTCUTS.collectionDays}
          title={formatStreamNames(streams)}
          detail={`${formatCollectionDate(date, today)} 내는 쓰레기`}
        />
      ))}
    </RowGroup>
  );
}

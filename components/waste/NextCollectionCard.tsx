import type { ReactNode } from "react";

import { LinkRow } from "@/components/navigation/LinkRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SHORTCUTS } from "@/constants/shortcuts";
import { useToday } from "@/hooks/ui/useToday";
import { usePutOutDate } from "@/hooks/waste/usePutOutDate";
import { listCollections } from "@/services/waste/collectionDays";
import { useCollectionDayStore } from "@/stores/waste/collectionDays";

import { CollectionRow } from "./CollectionRow";

/** Shows what goes out next. With no weekday set it is an invitation. */
export function NextCollectionCard(): ReactNode {
  const weekdaysByStream = useCollectionDayStore((state) => state.weekdaysByStream);
  const today = useToday();
  const upcoming = listCollections(weekdaysByStream, usePutOutDate(), 2);
  // Today's waste may be out already, so the collection after it is shown too.
  const collections = upcoming[0]?.date === today ? upcoming : upcoming.slice(0, 1);

  return (
    <RowGroup>
      {collections.length === 0 && <LinkRow {...SHORTCUTS.collectionDays} />}
      {collections.map((collection) => (
        <CollectionRow key={collection.date} collection={collection} />
      ))}
    </RowGroup>
  );
}

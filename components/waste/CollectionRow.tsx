import type { ReactNode } from "react";

import { LinkRow } from "@/components/navigation/LinkRow";
import { SHORTCUTS } from "@/constants/shortcuts";
import { useToday } from "@/hooks/ui/useToday";
import {
  type Collection,
  formatCollectionDate,
  formatStreamNames,
} from "@/services/waste/collectionDays";

interface CollectionRowProps {
  collection: Collection;
  small?: boolean;
}

export function CollectionRow({ collection, small }: CollectionRowProps): ReactNode {
  return (
    <LinkRow
      {...SHORTCUTS.collectionDays}
      small={small}
      title={formatStreamNames(collection.streams)}
      detail={`${formatCollectionDate(collection.date, useToday())} 내는 쓰레기`}
    />
  );
}

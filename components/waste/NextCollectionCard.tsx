import { router } from "expo-router";
import type { ReactNode } from "react";

import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { useToday } from "@/hooks/useToday";
import {
  formatCollectionDate,
  formatStreamNames,
  getUpcomingCollections,
} from "@/services/collectionDays";
import { useCollectionDayStore } from "@/stores/collectionDays";

function openSettings(): void {
  router.navigate("/waste/days");
}

/** Shows what goes out next. With no weekday set it is an invitation, or nothing if `hideUnset`. */
export function NextCollectionCard({ hideUnset }: { hideUnset?: boolean }): ReactNode {
  const weekdaysByStream = useCollectionDayStore((state) => state.weekdaysByStream);
  const today = useToday();
  const collections = getUpcomingCollections(weekdaysByStream, today);
  const isUnset = collections.length === 0;
  if (isUnset && hideUnset) return null;

  const tile = <IconTile icon="trash" hue="teal" />;
  return (
    <RowGroup>
      {isUnset && (
        <Row
          leading={tile}
          title="수거 요일 정하기"
          detail="한 번 정해 두면 내는 날을 알려 드려요"
          onPress={openSettings}
        />
      )}
      {collections.map(({ date, streams }) => (
        <Row
          key={date}
          leading={tile}
          title={formatStreamNames(streams)}
          detail={`${formatCollectionDate(date, today)} 내는 쓰레기`}
          onPress={openSettings}
        />
      ))}
    </RowGroup>
  );
}

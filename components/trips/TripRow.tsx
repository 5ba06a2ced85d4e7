import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { DateTile } from "@/components/planner/DateTile";
import { RefusalBadge } from "@/components/planner/RefusalBadge";
import { Badge } from "@/components/ui/Badge";
import { Row } from "@/components/ui/Row";
import { daysBetween, type JapanDate } from "@/contract/japanTime";
import { listDayPlanIds } from "@/contract/trips";
import { formatTripSummary, getEndDate, type SavedTrip } from "@/services/trips/tripDays";

export function TripRow({ trip, today }: { trip: SavedTrip; today: JapanDate }): ReactNode {
  const router = useRouter();
  const isPast = getEndDate(trip) < today;
  const daysUntilStart = daysBetween(today, trip.start_date);
  return (
    <Row
      title={trip.title}
      detail={formatTripSummary(trip)}
      badge={
        <>
          {isPast ? (
            <Badge label="지난 여행" tone="muted" />
          ) : (
            <Badge label={daysUntilStart > 0 ? `D-${daysUntilStart}` : "여행 중"} />
          )}
          <RefusalBadge planIds={listDayPlanIds(trip.id, trip.day_count)} />
        </>
      }
      leading={<DateTile date={trip.start_date} isPast={isPast} />}
      onPress={() => router.navigate(`/trip/${trip.id}`)}
    />
  );
}

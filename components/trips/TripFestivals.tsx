import type { ReactNode } from "react";

import { FestivalRow } from "@/components/travel/FestivalRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import type { Trip } from "@/contract/trips";
import { useToday } from "@/hooks/ui/useToday";
import { listFestivalsBetween } from "@/services/travel/festivalCalendar";
import { getEndDate } from "@/services/trips/tripDays";

/** The festivals on the remaining days of `trip`. Renders nothing without any. */
export function TripFestivals({ trip }: { trip: Trip }): ReactNode {
  const today = useToday();
  const occurrences = listFestivalsBetween(
    trip.start_date > today ? trip.start_date : today,
    getEndDate(trip),
  );
  if (occurrences.length === 0) return null;
  return (
    <Section title="여행 무렵의 축제">
      <RowGroup>
        {occurrences.map(({ festival, month }) => (
          <FestivalRow key={`${festival.id}/${month}`} festival={festival} month={month} />
        ))}
      </RowGroup>
    </Section>
  );
}

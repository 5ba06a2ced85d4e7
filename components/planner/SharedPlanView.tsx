import type { ReactNode } from "react";

import { SharedCostsSection } from "@/components/expenses/SharedCostsSection";
import { StopNumber } from "@/components/map/StopNumber";
import { HotelRow } from "@/components/trips/HotelRow";
import { Badge } from "@/components/ui/Badge";
import { Footnote } from "@/components/ui/Footnote";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { getWaypoint, type Stop } from "@/contract/plans";
import type { SharedPlan } from "@/contract/planShares";
import { formatDayNumber } from "@/contract/trips";
import { openDirections } from "@/hooks/map/openDirections";
import { formatTripSummary } from "@/services/trips/tripDays";
import { formatDay } from "@/services/ui/format";

import { TitleCard } from "./TitleCard";

function SharedStops({ stops }: { stops: Stop[] }): ReactNode {
  return (
    <RowGroup>
      {stops.length === 0 && <Row title="아직 담은 곳이 없어요" ink="muted" />}
      {stops.map((stop, index) => (
        <Row
          key={stop.id}
          title={stop.name}
          detail={stop.memo}
          badge={stop.time && <Badge label={stop.time} />}
          leading={<StopNumber value={index + 1} />}
          trailing={
            <IconButton
              icon="directions"
              ground="tintSoft"
              label={`${stop.name} 길찾기`}
              onPress={() => openDirections(getWaypoint(stop))}
            />
          }
        />
      ))}
    </RowGroup>
  );
}

export function SharedPlanView({ plan }: { plan: SharedPlan }): ReactNode {
  const { title, start_date, hotel, days, costs } = plan;
  const isTrip = plan.kind === "trip";
  return (
    <ScrollBody>
      <TitleCard
        title={title}
        summary={
          isTrip
            ? formatTripSummary({ title, start_date, day_count: days.length })
            : formatDay(start_date)
        }
      />
      {hotel && (
        <RowGroup>
          <HotelRow hotel={hotel} />
        </RowGroup>
      )}
      {days.map(({ date, stops }, dayIndex) =>
        isTrip ? (
          <Section key={date} title={formatDayNumber(dayIndex)} note={formatDay(date)}>
            <SharedStops stops={stops} />
          </Section>
        ) : (
          <SharedStops key={date} stops={stops} />
        ),
      )}
      {costs && <SharedCostsSection costs={costs} isTrip={isTrip} />}
      <Footnote>복사한 일정은 마음대로 고칠 수 있고, 원래 일정이 바뀌어도 그대로예요.</Footnote>
    </ScrollBody>
  );
}

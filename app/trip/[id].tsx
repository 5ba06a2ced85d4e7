import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { LinkRow } from "@/components/navigation/LinkRow";
import { ConflictBanner } from "@/components/planner/ConflictBanner";
import { MissingPlanScreen } from "@/components/planner/MissingPlanScreen";
import { ShareSheet } from "@/components/planner/ShareSheet";
import { TitleCard } from "@/components/planner/TitleCard";
import { DayCards } from "@/components/trips/DayCards";
import { HotelRow } from "@/components/trips/HotelRow";
import { HotelSheet } from "@/components/trips/HotelSheet";
import { TripFestivals } from "@/components/trips/TripFestivals";
import { TripSheet } from "@/components/trips/TripSheet";
import { IconButton } from "@/components/ui/IconButton";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SHORTCUTS } from "@/constants/shortcuts";
import { formatTotals } from "@/contract/costFormat";
import { getTotals } from "@/contract/settlement";
import { useLedger } from "@/hooks/expenses/useLedger";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { confirmAndDeleteTrip } from "@/hooks/trips/tripActions";
import { useTrip } from "@/hooks/trips/useTrips";
import { useTripSchedule } from "@/hooks/trips/useTripSchedule";
import { formatPlanText } from "@/services/planner/plans";
import { describeTrip, formatTripSummary, type SavedTrip } from "@/services/trips/tripDays";
import { editTrip } from "@/stores/trips/trips";

function TripOverview({ trip, onDeleted }: { trip: SavedTrip; onDeleted(): void }): ReactNode {
  const days = useTripSchedule(trip);
  const { expenses } = useLedger(trip.id);
  const [openSheet, setOpenSheet] = useState<"header" | "hotel" | "share">();
  const closeSheet = (): void => setOpenSheet(undefined);

  async function requestDeletion(): Promise<void> {
    if (await confirmAndDeleteTrip(trip)) onDeleted();
  }

  return (
    <Screen
      title="여행"
      actions={
        <>
          <IconButton
            icon="share"
            label="여행 공유"
            size={24}
            onPress={() => setOpenSheet("share")}
          />
          <IconButton icon="trash" label="여행 삭제" size={24} onPress={requestDeletion} />
        </>
      }
    >
      <ScrollBody>
        <ConflictBanner
          record={trip}
          formatVersion={describeTrip}
          onResolve={(changes) => editTrip(trip.id, changes)}
        />
        <TitleCard title={trip.title} summary={formatTripSummary(trip)}>
          <IconButton
            icon="edit"
            ground="tintSoft"
            label="이름과 날짜 바꾸기"
            onPress={() => setOpenSheet("header")}
          />
        </TitleCard>
        <RowGroup>
          <HotelRow hotel={trip.hotel} onPress={() => setOpenSheet("hotel")} />
          <LinkRow
            title="경비"
            detail={
              expenses.length > 0
                ? formatTotals(getTotals(expenses))
                : "쓴 돈을 적고 일행과 정산해요"
            }
            icon="yen"
            hue="green"
            href={`/expenses/${trip.id}`}
            small
          />
        </RowGroup>
        <DayCards days={days} />
        <TripFestivals trip={trip} />
        <RowGroup>
          <LinkRow {...SHORTCUTS.sights} small />
        </RowGroup>
      </ScrollBody>
      {openSheet === "header" && <TripSheet trip={trip} onClose={closeSheet} />}
      {openSheet === "hotel" && <HotelSheet trip={trip} onClose={closeSheet} />}
      {openSheet === "share" && (
        <ShareSheet
          kind="trip"
          id={trip.id}
          text={days.map(({ plan }) => formatPlanText(plan)).join("\n\n")}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

export default function TripScreen(): ReactNode {
  const trip = useTrip(useLocalSearchParams<{ id: string }>().id);
  const goBack = useGoBack();
  const [isClosing, setIsClosing] = useState(false);

  function closeScreen(): void {
    setIsClosing(true);
    goBack();
  }

  if (!trip) return <MissingPlanScreen isClosing={isClosing} />;
  return <TripOverview trip={trip} onDeleted={closeScreen} />;
}

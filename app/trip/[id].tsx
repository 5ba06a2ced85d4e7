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
import { useLastDefined } from "@/hooks/ui/useLastDefined";
import { describeTrip, formatTripSummary, type SavedTrip } from "@/services/trips/tripDays";
import { editTrip } from "@/stores/trips/trips";

type TripForm = "header" | "hotel";

interface TripOverviewProps {
  trip: SavedTrip;
  onOpenForm(form: TripForm): void;
  onDeleted(): void;
}

function TripOverview({ trip, onOpenForm, onDeleted }: TripOverviewProps): ReactNode {
  const days = useTripSchedule(trip);
  const { expenses } = useLedger(trip.id);
  const [isSharing, setIsSharing] = useState(false);

  async function requestDeletion(): Promise<void> {
    if (await confirmAndDeleteTrip(trip)) onDeleted();
  }

  return (
    <Screen
      title="여행"
      actions={
        <>
          <IconButton icon="share" label="여행 공유" size={24} onPress={() => setIsSharing(true)} />
          <IconButton icon="trash" label="여행 삭제" size={24} onPress={requestDeletion} />
        </>
      }
    >
      <ScrollBody>
        <ConflictBanner
          title={trip.title}
          record={trip}
          formatVersion={describeTrip}
          onResolve={(changes) => editTrip(trip.id, changes)}
        />
        <TitleCard
          title={trip.title}
          summary={formatTripSummary(trip)}
          onEdit={() => onOpenForm("header")}
        />
        <RowGroup>
          <HotelRow hotel={trip.hotel} onPress={() => onOpenForm("hotel")} />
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
      {isSharing && (
        <ShareSheet
          kind="trip"
          id={trip.id}
          plans={days.map(({ plan }) => plan)}
          onClose={() => setIsSharing(false)}
        />
      )}
    </Screen>
  );
}

export default function TripScreen(): ReactNode {
  const trip = useTrip(useLocalSearchParams<{ id: string }>().id);
  // A form stays open, with its input, when a sync deletes the trip.
  const lastTrip = useLastDefined(trip);
  const goBack = useGoBack();
  const [isClosing, setIsClosing] = useState(false);
  const [openForm, setOpenForm] = useState<TripForm>();
  const closeForm = (): void => setOpenForm(undefined);

  function closeScreen(): void {
    setIsClosing(true);
    goBack();
  }

  return (
    <>
      {trip ? (
        <TripOverview trip={trip} onOpenForm={setOpenForm} onDeleted={closeScreen} />
      ) : (
        <MissingPlanScreen isClosing={isClosing} />
      )}
      {lastTrip && openForm === "header" && <TripSheet trip={lastTrip} onClose={closeForm} />}
      {lastTrip && openForm === "hotel" && <HotelSheet trip={lastTrip} onClose={closeForm} />}
    </>
  );
}

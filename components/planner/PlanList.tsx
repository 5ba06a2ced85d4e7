import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { LinkRow } from "@/components/navigation/LinkRow";
import { SyncedEmptyState } from "@/components/sync/SyncedEmptyState";
import { TripRow } from "@/components/trips/TripRow";
import { GroupedList } from "@/components/ui/GroupedList";
import { RowGroup } from "@/components/ui/RowGroup";
import { SwipeToDelete } from "@/components/ui/SwipeToDelete";
import { SHORTCUTS } from "@/constants/shortcuts";
import type { JapanDate } from "@/contract/japanTime";
import { confirmAndDeletePlan } from "@/hooks/planner/planActions";
import { usePlans } from "@/hooks/planner/usePlans";
import { confirmAndDeleteTrip } from "@/hooks/trips/tripActions";
import { useTrips } from "@/hooks/trips/useTrips";
import { usePullToRefresh } from "@/hooks/ui/usePullToRefresh";
import { useToday } from "@/hooks/ui/useToday";
import { useConnection } from "@/providers/ConnectionProvider";
import { sortByDate } from "@/services/planner/plans";
import { getEndDate, type SavedTrip } from "@/services/trips/tripDays";
import { getEntryLookup, usePlannerStore } from "@/stores/planner/planStore";
import { type RecordState, selectEntries, useRecordStore } from "@/stores/sync/recordStore";

import { PlanRow } from "./PlanRow";
import { SyncNote } from "./SyncNote";

const TRIP_COLLECTIONS = ["trips", "travelers", "expenses"];

/** A trip that is under way sorts as today. */
function getSortDate(trip: SavedTrip, today: JapanDate): JapanDate {
  return trip.start_date <= today && today <= getEndDate(trip) ? today : trip.start_date;
}

function areTripsSynced(state: RecordState): boolean {
  return TRIP_COLLECTIONS.every((collection) =>
    selectEntries(state, collection).every(({ pending }) => !pending),
  );
}

function hasRefusedTripRecord(state: RecordState): boolean {
  return TRIP_COLLECTIONS.some((collection) =>
    selectEntries(state, collection).some(({ pending }) => pending?.refusal),
  );
}

function hasRefusedPlan(): boolean {
  return [...getEntryLookup().pendingEntries.values()].some(({ refusal }) => refusal);
}

function PlannerSyncNote(): ReactNode {
  const arePlansSynced = usePlannerStore(() => getEntryLookup().pendingEntries.size === 0);
  const isSynced = useRecordStore(areTripsSynced) && arePlansSynced;
  const isPlanRefused = usePlannerStore(hasRefusedPlan);
  const hasRefusal = useRecordStore(hasRefusedTripRecord) || isPlanRefused;
  return <SyncNote isSynced={isSynced} hasRefusal={hasRefusal} />;
}

/** The trips and the plans outside them, upcoming ones first. */
export function PlanList(): ReactNode {
  const router = useRouter();
  const plans = usePlans();
  const today = useToday();
  const trips = useTrips().map((trip) => ({ id: trip.id, date: getSortDate(trip, today), trip }));
  const refreshProps = usePullToRefresh(useConnection().sync.syncNow);
  const items = sortByDate([...trips, ...plans.filter(({ tripDay }) => !tripDay)], today);

  return (
    <GroupedList
      {...refreshProps}
      items={items}
      renderRow={(item) =>
        "trip" in item ? (
          <SwipeToDelete key={item.id} onDelete={() => confirmAndDeleteTrip(item.trip)}>
            <TripRow trip={item.trip} today={today} />
          </SwipeToDelete>
        ) : (
          <SwipeToDelete key={item.id} onDelete={() => confirmAndDeletePlan(item.id, item.title)}>
            <PlanRow
              plan={item}
              today={today}
              onPress={() => router.navigate(`/plan/${item.id}`)}
            />
          </SwipeToDelete>
        )
      }
      empty={
        <SyncedEmptyState
          icon="calendar"
          title="아직 일정이 없어요"
          message="며칠짜리 여행이나 하루 일정을 만들어 보세요. 추천 코스를 그대로 담아도 돼요"
        />
      }
      footer={
        <>
          {items.length > 0 && <PlannerSyncNote />}
          <RowGroup>
            <LinkRow
              title="추천 코스"
              detail="하루에 둘러보는 동네별 코스"
              icon="route"
              hue="blue"
              href="/itineraries"
              small
            />
            <LinkRow {...SHORTCUTS.sights} small />
          </RowGroup>
        </>
      }
    />
  );
}

import type { ReactNode } from "react";

import { PlaceEntryRow } from "@/components/places/PlaceEntryRow";
import { SyncedEmptyState } from "@/components/sync/SyncedEmptyState";
import { Footnote } from "@/components/ui/Footnote";
import { GroupedList } from "@/components/ui/GroupedList";
import { Screen } from "@/components/ui/Screen";
import { SwipeToDelete } from "@/components/ui/SwipeToDelete";
import { useAccount } from "@/hooks/account/useAccount";
import { usePublicPlaces } from "@/hooks/places/usePublicPlaces";
import { useRecords } from "@/hooks/sync/useRecords";
import { listSavedEntries } from "@/services/places/savedPlaces";
import { unsavePlace } from "@/stores/places/savedPlaces";

export default function SavedPlacesScreen(): ReactNode {
  const entries = listSavedEntries(useRecords("saved_places"), usePublicPlaces());
  const isGuest = useAccount() === null;
  return (
    <Screen title="저장한 장소">
      <GroupedList
        items={entries}
        renderRow={(entry) => (
          <SwipeToDelete key={entry.id} onDelete={() => unsavePlace(entry.id)}>
            <PlaceEntryRow entry={entry} />
          </SwipeToDelete>
        )}
        empty={
          <SyncedEmptyState
            icon="bookmark"
            title="저장한 장소가 없어요"
            message="장소 화면에서 책갈피를 누르면 여기에 모이고, 인터넷 없이도 볼 수 있어요"
          />
        }
        footer={
          isGuest &&
          entries.length > 0 && (
            <Footnote>
              지금은 이 휴대폰에만 저장돼요. 로그인하면 다른 기기에서도 볼 수 있어요.
            </Footnote>
          )
        }
      />
    </Screen>
  );
}

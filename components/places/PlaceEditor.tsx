import type { ReactNode } from "react";

import { Screen } from "@/components/ui/Screen";
import { EmptyState, PendingState } from "@/components/ui/States";
import { getPlace } from "@/contract/places";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useIsModerator } from "@/hooks/moderation/useIsModerator";

import { EditPlaceForm } from "./EditPlaceForm";

/** Loads the place `id`, and renders its form if `memberId` owns it or is a moderator. */
export function PlaceEditor({ id, memberId }: { id: string; memberId: string }): ReactNode {
  const isModerator = useIsModerator();
  const query = useApiQuery(getPlace, { params: { id } }, { staleTime: 0 });
  // The form copies its values once, so a stale cached copy would hide newer edits.
  const place = query.isFetchedAfterMount ? query.data : undefined;
  if (place?.owner_id === memberId)
    return <EditPlaceForm place={{ ...place, ...place.edit?.changes }} />;
  if (place && isModerator) return <EditPlaceForm place={place} />;
  return (
    <Screen title="장소 수정">
      {place ? (
        <EmptyState
          icon="lock"
          title="수정할 수 없어요"
          message="내가 등록한 장소만 수정할 수 있어요"
        />
      ) : (
        <PendingState query={query} />
      )}
    </Screen>
  );
}

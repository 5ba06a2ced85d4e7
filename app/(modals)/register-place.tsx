import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { MembersOnly } from "@/components/account/MembersOnly";
import { EditPlaceForm } from "@/components/places/EditPlaceForm";
import { NewPlaceForm } from "@/components/places/NewPlaceForm";
import { Screen } from "@/components/ui/Screen";
import { EmptyState, PendingState } from "@/components/ui/States";
import { getPlace } from "@/contract/places";
import { useAccount } from "@/hooks/useAccount";
import { useApiQuery } from "@/hooks/useApiQuery";

function PlaceEditor({ id, memberId }: { id: string; memberId: string }): ReactNode {
  const query = useApiQuery(getPlace, { params: { id } }, { staleTime: 0 });
  // The form copies its values once, so a stale cached copy would overwrite newer edits.
  const place = query.isFetchedAfterMount ? query.data : undefined;
  if (place?.owner_id === memberId) return <EditPlaceForm place={place} />;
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

/** Edits the place `id` or, without that parameter, registers a new one. */
export default function RegisterPlaceScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const account = useAccount();
  if (!account) {
    return (
      <Screen title={id ? "장소 수정" : "장소 등록"}>
        <MembersOnly reason="로그인하면 장소를 등록하고 고칠 수 있어요" />
      </Screen>
    );
  }
  return id ? <PlaceEditor key={id} id={id} memberId={account.id} /> : <NewPlaceForm />;
}

import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Surface } from "@/components/ui/Surface";
import { getPlace, type Place, type PlaceEdit, updatePlace } from "@/contract/places";
import { useAccount } from "@/hooks/account/useAccount";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { PLACE_LIST_QUERIES } from "@/services/api/queryGroups";
import { getRevertingChanges } from "@/services/places/placeChanges";
import { formatEditMessage } from "@/services/places/placeFormat";
import { confirm } from "@/stores/ui/dialogs";

import { PlaceChanges } from "./PlaceChanges";

/** The unapproved `edit` of a verified place, which only its owner and moderators receive. */
export function PlaceEditCard({ place, edit }: { place: Place; edit: PlaceEdit }): ReactNode {
  const isOwner = useAccount()?.id === place.owner_id;
  const revertMutation = useApiMutation(updatePlace, {
    refreshes: [getPlace, ...PLACE_LIST_QUERIES],
  });

  async function withdrawEdit(): Promise<void> {
    const isConfirmed = await confirm({
      title: "수정을 취소할까요?",
      message: "고친 내용은 지워지고, 지금 공개된 내용이 그대로 남아요.",
      label: "수정 취소",
      cancelLabel: "그대로 두기",
      destructive: true,
    });
    const body = getRevertingChanges(place, edit.changes);
    if (isConfirmed) revertMutation.mutate({ params: { id: place.id }, body });
  }

  return (
    <Surface>
      <Banner
        tone={edit.status === "pending" ? "warning" : "danger"}
        message={formatEditMessage(edit)}
      />
      <PlaceChanges title="고친 내용" before={place} after={{ ...place, ...edit.changes }} />
      {isOwner && (
        <Button
          small
          kind="plain"
          label="수정 취소하기"
          busy={revertMutation.isPending}
          onPress={withdrawEdit}
        />
      )}
    </Surface>
  );
}

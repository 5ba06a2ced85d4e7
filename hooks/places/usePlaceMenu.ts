import { useRouter } from "expo-router";

import { deletePlace, listNearestPlaces, type Place } from "@/contract/places";
import { removeItem } from "@/services/api/cacheUpdates";
import { PLACE_LIST_QUERIES } from "@/services/api/queryGroups";
import { confirm, createOwnerChoices, type MenuChoices } from "@/stores/ui/dialogs";
import { showToast } from "@/stores/ui/toast";

import { useAccount } from "@/hooks/account/useAccount";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useIsModerator } from "@/hooks/moderation/useIsModerator";

/** Returns a function that builds the menu of `place`: its owner edits and deletes, a moderator edits. */
export function usePlaceMenu(onDeleted?: () => void): (place: Place) => MenuChoices {
  const router = useRouter();
  const memberId = useAccount()?.id;
  const isModerator = useIsModerator();
  const deleteMutation = useApiMutation(deletePlace, {
    update: (_reply, { params }) => removeItem(PLACE_LIST_QUERIES, params.id),
    // `removeItem` does not reach Nearby's `deferredItems`.
    refreshes: [listNearestPlaces],
    onSuccess: () => showToast("장소를 삭제했어요"),
  });

  async function confirmDeletion(id: string): Promise<void> {
    const isConfirmed = await confirm({
      title: "장소를 삭제할까요?",
      message: "사진도 함께 지워지고, 되돌릴 수 없어요.",
      label: "삭제",
      destructive: true,
    });
    if (isConfirmed) deleteMutation.mutate({ params: { id } }, { onSuccess: onDeleted });
  }

  return ({ id, owner_id }) => {
    const openEditor = (): void => router.navigate({ pathname: "/register-place", params: { id } });
    if (owner_id === memberId) return createOwnerChoices(openEditor, () => confirmDeletion(id));
    return [isModerator && { label: "수정", icon: "edit", onPress: openEditor }];
  };
}

import { useNavigation } from "expo-router";
import { type ReactNode, useState } from "react";

import { RestoredEditBanner } from "@/components/ui/DraftBanner";
import { requiresReview } from "@/contract/placeEdits";
import { type Place, updatePlace } from "@/contract/places";
import { useIsModerator } from "@/hooks/moderation/useIsModerator";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { useSavePlace } from "@/hooks/places/useSavePlace";
import { useEditForm } from "@/hooks/ui/useEditForm";
import { includePin } from "@/services/places/placeChanges";
import { createPlaceDraft, placeDraftSchema } from "@/services/places/placeDraft";
import { confirm } from "@/stores/ui/dialogs";
import { showToast } from "@/stores/ui/toast";

import { PlaceFormScreen } from "./PlaceFormScreen";

const VERIFIED_NOTE =
  "요일별 영업시간과 한국어 응대는 바로 바뀌어요. 다른 내용은 운영진이 확인한 뒤에 바뀌고, 그동안 지금 내용이 공개돼요.";
const MODERATOR_NOTE = "운영진이 고친 내용은 바로 반영돼요.";
const UNLISTED_NOTE = "고친 내용은 운영진이 확인한 뒤에 공개돼요.";

const REVIEW_CONFIRMATION = {
  title: "다시 확인을 받을까요?",
  message: "운영진이 바뀐 내용을 확인할 때까지 다른 사람에게 보이지 않아요.",
  label: "확인 요청",
};

export function EditPlaceForm({ place }: { place: Place }): ReactNode {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const isModerator = useIsModerator();
  const ownerNote = place.status === "verified" ? VERIFIED_NOTE : UNLISTED_NOTE;
  const sendUpdate = useSavePlace(updatePlace);
  const [initialValues] = useState(() => createPlaceDraft(place));

  const { form, getChanges, discardDraft } = useEditForm({
    initialValues,
    schema: placeDraftSchema,
    draftKey: `place.${place.id}`,
    async onSubmit(changes, content) {
      await sendUpdate({ params: { id: place.id }, body: includePin(changes, content) });
      showToast(Object.keys(changes).length > 0 ? "저장했어요" : "바뀐 내용이 없어요");
      if (navigation.isFocused()) goBack();
    },
  });

  async function confirmAndSubmit(): Promise<void> {
    const becomesPending =
      !isModerator && place.status !== "verified" && requiresReview(place.status, getChanges());
    if (becomesPending && !(await confirm(REVIEW_CONFIRMATION))) return;
    await form.submitForm();
  }

  return (
    <PlaceFormScreen
      title="장소 수정"
      note={isModerator ? MODERATOR_NOTE : ownerNote}
      banner={<RestoredEditBanner onDiscard={discardDraft} />}
      submitLabel="저장"
      form={form}
      initialValues={initialValues}
      onSubmit={confirmAndSubmit}
    />
  );
}

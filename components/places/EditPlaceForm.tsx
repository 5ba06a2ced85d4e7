import { useNavigation } from "expo-router";
import type { ReactNode } from "react";

import { getChangedFields } from "@/contract/changedFields";
import { requiresReview } from "@/contract/placeEdits";
import { type Place, updatePlace } from "@/contract/places";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { useSavePlace } from "@/hooks/places/useSavePlace";
import { useForm } from "@/hooks/ui/useForm";
import { createPlaceDraft, placeDraftSchema } from "@/services/places/placeDraft";
import { confirm } from "@/stores/ui/dialogs";
import { showToast } from "@/stores/ui/toast";

import { PlaceFormScreen } from "./PlaceFormScreen";

const REVIEW_CONFIRMATION = {
  title: "다시 확인을 받을까요?",
  message: "운영진이 바뀐 내용을 확인할 때까지 다른 사람에게 보이지 않아요.",
  label: "확인 요청",
};

export function EditPlaceForm({ place }: { place: Place }): ReactNode {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const sendUpdate = useSavePlace(updatePlace);
  const initialValues = createPlaceDraft(place);

  const form = useForm({
    initialValues,
    schema: placeDraftSchema,
    draftKey: `place.${place.id}`,
    async onSubmit(body) {
      await sendUpdate({ params: { id: place.id }, body });
      showToast("저장했어요");
      if (navigation.isFocused()) goBack();
    },
  });

  async function confirmAndSubmit(): Promise<void> {
    const content = placeDraftSchema.safeParse(form.values).data;
    const isReviewRequired =
      content && requiresReview(place.status, getChangedFields(place, content));
    if (isReviewRequired && !(await confirm(REVIEW_CONFIRMATION))) return;
    await form.submitForm();
  }

  return (
    <PlaceFormScreen
      title="장소 수정"
      note="영업시간과 한국어 응대는 바로 바뀌어요. 다른 내용은 운영진이 다시 확인해요."
      submitLabel="저장"
      form={form}
      initialValues={initialValues}
      onSubmit={confirmAndSubmit}
    />
  );
}

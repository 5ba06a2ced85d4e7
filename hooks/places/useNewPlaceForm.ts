import { useNavigation, useRouter } from "expo-router";

import { createPlace, getPlace, updatePlace } from "@/contract/places";
import { EMPTY_PLACE_DRAFT, type PlaceDraft, placeDraftSchema } from "@/services/places/placeDraft";
import { showToast } from "@/stores/ui/toast";

import { useApiQuery } from "@/hooks/api/useApiQuery";
import { type Form, useForm } from "@/hooks/ui/useForm";
import { useIdempotentCreate } from "@/hooks/api/useIdempotentCreate";
import { usePushPermission } from "@/hooks/notices/usePushPermission";
import { useSavePlace } from "./useSavePlace";

const DRAFT_KEY = "place.new";

interface NewPlaceForm {
  form: Form<PlaceDraft>;
  /** The server saved a request that failed on the client, so the next submit edits that place. */
  isAlreadyRegistered: boolean;
  clearRetryId(): void;
}

export function useNewPlaceForm(): NewPlaceForm {
  const router = useRouter();
  const navigation = useNavigation();
  const { requestPermission } = usePushPermission();
  const { submitDraft, getRetryId, clearRetryId } = useIdempotentCreate(DRAFT_KEY);
  const sendCreate = useSavePlace(createPlace);
  const sendUpdate = useSavePlace(updatePlace);

  const form = useForm({
    initialValues: EMPTY_PLACE_DRAFT,
    schema: placeDraftSchema,
    draftKey: DRAFT_KEY,
    async onSubmit(body) {
      const place = await submitDraft({
        createItem: (id) => sendCreate({ body: { ...body, id } }),
        updateItem: ({ id }) => sendUpdate({ params: { id }, body }),
      });
      showToast("장소를 등록했어요");
      if (navigation.isFocused())
        router.replace({ pathname: "/place/[id]", params: { id: place.id } });
      requestPermission();
    },
  });

  const retryId = form.isSubmitting ? undefined : getRetryId();
  const savedPlace = useApiQuery(
    getPlace,
    { params: { id: retryId ?? "" } },
    { enabled: !!retryId },
  );

  return { form, isAlreadyRegistered: savedPlace.isSuccess, clearRetryId };
}

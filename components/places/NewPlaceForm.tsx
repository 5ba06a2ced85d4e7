import { useNavigation, useRouter } from "expo-router";
import type { ReactNode } from "react";

import { createPlace, getPlace, updatePlace } from "@/contract/places";
import { useApiQuery } from "@/hooks/useApiQuery";
import { useCreateOnce } from "@/hooks/useCreateOnce";
import { useForm } from "@/hooks/useForm";
import { usePushPermission } from "@/hooks/usePushPermission";
import { useSavePlace } from "@/hooks/useSavePlace";
import { EMPTY_PLACE_DRAFT, placeDraftSchema } from "@/services/placeDraft";
import { showToast } from "@/stores/toast";

import { PlaceFormScreen } from "./PlaceFormScreen";

const DRAFT_KEY = "place.new";
const ALREADY_REGISTERED_WARNING =
  "이 장소는 이미 등록됐어요. 고쳐서 다시 등록하면 그 장소가 수정되고, 다시 확인을 받아요.";

export function NewPlaceForm(): ReactNode {
  const router = useRouter();
  const navigation = useNavigation();
  const { requestPermission } = usePushPermission();
  const createOnce = useCreateOnce(DRAFT_KEY);
  const sendCreate = useSavePlace(createPlace);
  const sendUpdate = useSavePlace(updatePlace);

  const form = useForm({
    initialValues: EMPTY_PLACE_DRAFT,
    schema: placeDraftSchema,
    draftKey: DRAFT_KEY,
    async onSubmit(body) {
      const place = await createOnce.send({
        create: (id) => sendCreate({ body: { ...body, id } }),
        edit: ({ id }) => sendUpdate({ params: { id }, body }),
      });
      showToast("장소를 등록했어요");
      if (navigation.isFocused())
        router.replace({ pathname: "/place/[id]", params: { id: place.id } });
      requestPermission();
    },
  });

  // If the server saved a request that failed on the client, the next submit edits that place.
  const retryId = form.isSubmitting ? undefined : createOnce.unansweredId();
  const savedPlace = useApiQuery(
    getPlace,
    { params: { id: retryId ?? "" } },
    { enabled: !!retryId },
  );

  return (
    <PlaceFormScreen
      title="장소 등록"
      note="운영진이 확인한 뒤에 공개돼요. 결과는 알림으로 알려 드려요."
      warning={savedPlace.isSuccess ? ALREADY_REGISTERED_WARNING : undefined}
      submitLabel="등록하기"
      form={form}
      initialValues={EMPTY_PLACE_DRAFT}
      onDiscard={createOnce.forget}
    />
  );
}

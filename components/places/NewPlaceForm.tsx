import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { useIsModerator } from "@/hooks/moderation/useIsModerator";
import { useNewPlaceForm } from "@/hooks/places/useNewPlaceForm";
import { EMPTY_PLACE_DRAFT } from "@/services/places/placeDraft";

import { PlaceFormScreen } from "./PlaceFormScreen";

const ALREADY_REGISTERED_WARNING =
  "이 장소는 이미 등록됐어요. 고쳐서 다시 등록하면 그 장소가 수정되고, 다시 확인을 받아요.";

export function NewPlaceForm(): ReactNode {
  const { form, isAlreadyRegistered, clearRetryId } = useNewPlaceForm();
  const note = useIsModerator()
    ? "운영진이 등록한 장소는 바로 공개돼요."
    : "운영진이 확인한 뒤에 공개돼요. 결과는 알림으로 알려 드려요.";

  return (
    <PlaceFormScreen
      title="장소 등록"
      note={note}
      banner={isAlreadyRegistered && <Banner tone="warning" message={ALREADY_REGISTERED_WARNING} />}
      submitLabel="등록하기"
      form={form}
      initialValues={EMPTY_PLACE_DRAFT}
      onDiscard={clearRetryId}
    />
  );
}

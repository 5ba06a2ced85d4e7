import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { MembersOnly } from "@/components/account/MembersOnly";
import { SuspendedScreen } from "@/components/moderation/SuspendedScreen";
import { UpdateRequiredScreen } from "@/components/navigation/UpdateRequiredScreen";
import { NewPlaceForm } from "@/components/places/NewPlaceForm";
import { PlaceEditor } from "@/components/places/PlaceEditor";
import { Screen } from "@/components/ui/Screen";
import { useAccount } from "@/hooks/account/useAccount";
import { useIsUpdateRequired } from "@/hooks/api/useAppUpdate";

/** Edits the place `id` or, without that parameter, registers a new one. */
export default function RegisterPlaceScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const account = useAccount();
  const isUpdateRequired = useIsUpdateRequired();
  const title = id ? "장소 수정" : "장소 등록";
  if (isUpdateRequired) return <UpdateRequiredScreen title={title} />;
  if (!account) {
    return (
      <Screen title={title}>
        <MembersOnly reason="로그인하면 장소를 등록하고 고칠 수 있어요" />
      </Screen>
    );
  }
  if (account.suspended_at) return <SuspendedScreen title={title} />;
  return id ? <PlaceEditor key={id} id={id} memberId={account.id} /> : <NewPlaceForm />;
}

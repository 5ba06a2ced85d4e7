import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { MembersOnly } from "@/components/account/MembersOnly";
import { NewPlaceForm } from "@/components/places/NewPlaceForm";
import { PlaceEditor } from "@/components/places/PlaceEditor";
import { Screen } from "@/components/ui/Screen";
import { useAccount } from "@/hooks/account/useAccount";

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

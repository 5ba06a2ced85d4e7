import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { MembersOnly } from "@/components/account/MembersOnly";
import { MyPlaceRow } from "@/components/places/MyPlaceRow";
import { IconButton } from "@/components/ui/IconButton";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { EmptyState } from "@/components/ui/States";
import { listMyPlaces } from "@/contract/places";
import { useAccount } from "@/hooks/account/useAccount";
import { useApiPages } from "@/hooks/api/useApiPages";
import { usePlaceMenu } from "@/hooks/places/usePlaceMenu";

export default function MyPlacesScreen(): ReactNode {
  const router = useRouter();
  const isSignedIn = useAccount() !== null;
  const pages = useApiPages(listMyPlaces, { query: {} }, { enabled: isSignedIn, staleTime: 0 });
  const getMenuChoices = usePlaceMenu();
  const openRegistration = (): void => router.navigate("/register-place");

  return (
    <Screen
      title="내 장소"
      actions={isSignedIn && <IconButton icon="add" label="장소 등록" onPress={openRegistration} />}
    >
      <MembersOnly reason="로그인하면 내가 등록한 장소를 볼 수 있어요">
        <PagedList
          pages={pages}
          renderRow={(place) => <MyPlaceRow place={place} menuChoices={getMenuChoices(place)} />}
          empty={
            <EmptyState
              icon="shop"
              title="등록한 장소가 없어요"
              message="내 가게나 자주 가는 곳을 이웃에게 알려 주세요"
              action={{ label: "장소 등록하기", onPress: openRegistration }}
            />
          }
        />
      </MembersOnly>
    </Screen>
  );
}

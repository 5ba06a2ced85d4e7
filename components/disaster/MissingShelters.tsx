import type { ReactNode } from "react";

import { ShortcutGroup } from "@/components/navigation/ShortcutGroup";
import { Banner } from "@/components/ui/Banner";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { EmptyState, LoadingState } from "@/components/ui/States";
import type { ShelterData } from "@/hooks/disaster/useShelters";

import { CityMapButton } from "./ShelterNotices";

function Reason({ items, isLoading, retry }: ShelterData): ReactNode {
  if (isLoading) return <LoadingState />;
  if (items)
    return (
      <EmptyState
        icon="map"
        title="대피 장소 목록이 아직 없어요"
        message="오사카시의 방재 지도(일본어)에서 찾아 주세요."
      />
    );
  return (
    <EmptyState
      icon="offline"
      title="목록을 아직 받지 못했어요"
      message="한 번 받아 두면 인터넷이 없어도 볼 수 있어요."
      action={{ label: "목록 받기", onPress: retry }}
    />
  );
}

/** Says where to go while the phone has no shelter to list. */
export function MissingShelters({ data }: { data: ShelterData }): ReactNode {
  return (
    <ScrollBody>
      <Banner
        tone="warning"
        message="쓰나미나 홍수라면 튼튼한 건물의 3층 이상으로 가세요. 물 위험이 없는 지진이나 화재라면 넓은 공원이나 학교 운동장으로 가세요."
      />
      <Reason {...data} />
      <CityMapButton />
      <ShortcutGroup ids={["shelterCards"]} />
    </ScrollBody>
  );
}

import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import type { Tile } from "@/components/ui/IconTile";
import type { RankingEntry } from "@/contract/study";
import { useAccount } from "@/hooks/account/useAccount";
import { formatNumber } from "@/services/ui/format";

import { StatusCard } from "./StatusCard";

const RANK_TILE: Tile = { icon: "trophy", hue: "orange" };

/** Shows the viewer's rank, or how to get one when `entry` is null. */
export function OwnRankCard({ entry }: { entry: RankingEntry | null }): ReactNode {
  const router = useRouter();
  const account = useAccount();
  if (!account) {
    return (
      <StatusCard
        tile={RANK_TILE}
        title="랭킹에 참여해 보세요"
        detail="로그인한 뒤에 맞힌 단어부터 집계돼요"
        action={{ label: "로그인하고 참여하기", onPress: () => router.navigate("/sign-in") }}
      />
    );
  }
  if (account.suspended_at) {
    return (
      <StatusCard
        tile={RANK_TILE}
        title="지금은 순위가 없어요"
        detail="이용 정지가 풀리면 다시 랭킹에 올라요"
      />
    );
  }
  if (!entry) {
    return (
      <StatusCard
        tile={RANK_TILE}
        title="아직 순위가 없어요"
        detail="단어를 하나만 맞혀도 랭킹에 올라요"
        action={{ label: "퀴즈 풀기", onPress: () => router.navigate("/quiz") }}
      />
    );
  }
  return <RankCard entry={entry} weekLabel="이번 주" />;
}

export function RankCard({
  entry,
  weekLabel,
}: {
  entry: RankingEntry;
  weekLabel: string;
}): ReactNode {
  return (
    <StatusCard
      tile={RANK_TILE}
      title={`내 순위 ${formatNumber(entry.rank)}위`}
      detail={`${weekLabel}에 ${formatNumber(entry.correct_count)}개 맞혔어요`}
    />
  );
}

import { router } from "expo-router";
import type { ReactNode } from "react";
import { RefreshControl } from "react-native";

import { ShortcutGroup } from "@/components/guides/ShortcutGroup";
import { ChatListButton } from "@/components/chat/ChatListButton";
import { FeedCards } from "@/components/home/FeedCards";
import { HelperGrid } from "@/components/home/HelperGrid";
import { MonthFestivals } from "@/components/home/MonthFestivals";
import { PhraseOfDay } from "@/components/learn/PhraseOfDay";
import { InboxButton } from "@/components/notices/InboxButton";
import { IconButton } from "@/components/ui/IconButton";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { TabScreen } from "@/components/ui/TabScreen";
import { NextCollectionCard } from "@/components/waste/NextCollectionCard";
import { WeatherCredit } from "@/components/weather/WeatherCredit";
import { useFeed } from "@/hooks/api/useFeed";
import { usePullToRefresh } from "@/hooks/ui/usePullToRefresh";

export default function HomeTab(): ReactNode {
  const weather = useFeed("weather");
  const rate = useFeed("rate");
  // Prefetched here, so that the emergency numbers are current when they are needed offline.
  const config = useFeed("config");
  const refresh = usePullToRefresh(() =>
    Promise.all([weather, rate, config].map(({ query }) => query.refetch())),
  );
  return (
    <TabScreen
      title="마이도"
      actions={
        <>
          <IconButton icon="search" label="검색" onPress={() => router.navigate("/search")} />
          <ChatListButton />
          <InboxButton />
        </>
      }
    >
      <ScrollBody refreshControl={<RefreshControl {...refresh} />}>
        <PhraseOfDay />
        <FeedCards weather={weather} rate={rate} />
        <NextCollectionCard hideUnset />
        <HelperGrid />
        <ShortcutGroup ids={["guides"]} />
        <MonthFestivals />
        {weather.value && <WeatherCredit />}
      </ScrollBody>
    </TabScreen>
  );
}

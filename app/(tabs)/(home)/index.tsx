import type { ReactNode } from "react";
import { RefreshControl } from "react-native";

import { ChatListButton } from "@/components/chat/ChatListButton";
import { FeedCards } from "@/components/home/FeedCards";
import { HelperGrid } from "@/components/home/HelperGrid";
import { MonthFestivals } from "@/components/home/MonthFestivals";
import { SearchButton } from "@/components/home/SearchButton";
import { TodayRows } from "@/components/home/TodayRows";
import { PhraseOfDay } from "@/components/learn/PhraseOfDay";
import { ShortcutGroup } from "@/components/navigation/ShortcutGroup";
import { InboxButton } from "@/components/notices/InboxButton";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { TabScreen } from "@/components/ui/TabScreen";
import { WeatherCredit } from "@/components/weather/WeatherCredit";
import { useFeed } from "@/hooks/api/useFeed";
import { usePullToRefresh } from "@/hooks/ui/usePullToRefresh";

const HEADER_ACTIONS = (
  <>
    <ChatListButton />
    <InboxButton />
  </>
);

export default function HomeTab(): ReactNode {
  const weather = useFeed("weather");
  const rate = useFeed("rate");
  // Prefetched here, so that the emergency numbers are current when they are needed offline.
  const config = useFeed("config");
  const refresh = usePullToRefresh(() =>
    Promise.all([weather, rate, config].map(({ query }) => query.refetch())),
  );
  return (
    <TabScreen title="마이도" actions={HEADER_ACTIONS}>
      <ScrollBody refreshControl={<RefreshControl {...refresh} />}>
        <SearchButton />
        <TodayRows />
        <PhraseOfDay />
        <FeedCards weather={weather} rate={rate} />
        <HelperGrid />
        <ShortcutGroup ids={["guides"]} />
        <MonthFestivals />
        {weather.value && <WeatherCredit />}
      </ScrollBody>
    </TabScreen>
  );
}

import { randomUUID } from "node:crypto";

import { getAccount } from "@/contract/account";
import { getConfig } from "@/contract/config";
import { getRate } from "@/contract/rate";
import { getWeather } from "@/contract/weather";
import type { MemberCaller } from "@/dev/server/callers";
import { createEmptyDraft } from "@/services/community/postDraft";
import { setDataOwner } from "@/stores/account/account";
import { refreshCheckpoint } from "@/stores/account/checkpoint";
import { saveCodeRequest } from "@/stores/account/codeRequest";
import { enqueueMessage } from "@/stores/chat/outbox";
import { setTick } from "@/stores/checklists/checklists";
import { useDeadlineReminderStore } from "@/stores/checklists/reminders";
import {
  saveChecklistSettings,
  useLegacyChecklistSettingsStore,
} from "@/stores/checklists/settings";
import { toggleCollectionWeekday } from "@/stores/waste/collectionDays";
import { saveDraft } from "@/stores/ui/drafts";
import { useFeedStore } from "@/stores/api/feeds";
import { useHomeAddressStore } from "@/stores/emergency/homeAddress";
import { recordOpenedPush } from "@/stores/notices/openedPushes";
import { createPlan } from "@/stores/planner/planner";
import { useReadingStore } from "@/stores/learn/reading";
import { addRecentSearch } from "@/stores/search/recentSearches";
import { addSubmittedTerm } from "@/stores/search/submittedTerms";
import { recordPracticeResult } from "@/stores/learn/practice";
import { useStudyReminderStore } from "@/stores/learn/reminder";
import { setSentenceStarred } from "@/stores/learn/starredSentences";
import { recordAttempt } from "@/stores/learn/study";
import { SYNC_CHANNELS } from "@/stores/sync/channels";

function recordAttempts(attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) {
    const word_id = (index % 7) + 1;
    recordAttempt({ id: randomUUID(), mode: "reading", word_id, correct: index % 4 > 0 });
  }
}

/** Creates guest data, syncs it to the account of `member`, then adds unsynced changes. */
async function fillSyncedStores(member: MemberCaller) {
  // More than a guest's queue holds, so that a summary is synced too.
  recordAttempts(105);
  recordPracticeResult("sentence/12", true);
  setSentenceStarred(12, true);
  setTick("residence-card", true);
  saveChecklistSettings({ ward_id: "naniwa" });
  createPlan({ title: "부모님과 오사카성", date: "2025-04-19" }, [
    { name: "大阪城", lat: 34.687, lng: 135.526, time: "10:00", memo: "표는 미리 사기 🎫" },
    { name: "쓰루하시에서 점심" },
  ]);

  setDataOwner(await member.call(getAccount));
  // Only the attempts of a signed-in member are ranked.
  recordAttempts(10);
  for (const channel of SYNC_CHANNELS) await channel.sync(member.call, () => undefined);

  recordAttempts(3);
  setTick("moving-in", true);
  saveChecklistSettings({ move_in: "2025-04-01", card_expiry: "2027-03-28" });
  createPlan({ title: "교토 당일치기", date: "2025-05-03" }, [{ name: "후시미 이나리" }]);
}

async function fillFeedStore(member: MemberCaller) {
  const endpoints = { rate: getRate, weather: getWeather, config: getConfig };
  for (const [name, endpoint] of Object.entries(endpoints)) {
    useFeedStore.setState({ [name]: { ...(await member.call(endpoint)), receivedAt: Date.now() } });
  }
}

/** Writes to every persisted store. The stores must have loaded. */
export async function createPhoneData(member: MemberCaller) {
  await fillSyncedStores(member);
  await fillFeedStore(member);
  await refreshCheckpoint(member);
  saveDraft("post.new", { ...createEmptyDraft("trade"), title: "전자레인지", price_yen: "3,000" });
  toggleCollectionWeekday("regular", 1);
  toggleCollectionWeekday("regular", 4);
  saveCodeRequest({ email: member.email, request_id: randomUUID(), code_digits: 6 });
  enqueueMessage({
    chat_id: randomUUID(),
    sender_id: member.id,
    body: "곧 도착해요",
    photo_urls: [],
  });
  recordOpenedPush(randomUUID());
  addRecentSearch("재류카드");
  addRecentSearch("ゴミ");
  addSubmittedTerm("치과");
  useStudyReminderStore.setState({ isOn: true, time: "08:30" });
  useReadingStore.setState({ hangul: false });
  useHomeAddressStore.setState({
    address: "大阪市中央区難波3-1",
    pronunciation: "오사카시 주오쿠 난바 산노 이치",
  });
  useDeadlineReminderStore.setState({ isCardReminderOn: true });
  useLegacyChecklistSettingsStore.setState({
    selection: { listId: "working_holiday", profileType: null },
    wardId: "naniwa",
    move_in: "2025-04-01",
  });
}

import { useAccountStore, useOwnerBackupStore } from "./account/account";
import { useCheckpointStore } from "./account/checkpoint";
import { useCodeRequestStore } from "./account/codeRequest";
import { useOutboxStore } from "./chat/outbox";
import { useTickStore } from "./checklists/checklists";
import { useDeadlineReminderStore } from "./checklists/reminders";
import { useLegacyChecklistSettingsStore } from "./checklists/settings";
import { useRecordStore } from "./sync/recordStore";
import { useCollectionDayStore } from "./waste/collectionDays";
import { useDraftStore } from "./ui/drafts";
import { useFeedStore } from "./api/feeds";
import { useHomeAddressStore } from "./emergency/homeAddress";
import { useOpenedPushStore } from "./notices/openedPushes";
import type { StoreErrorListener, Persistence } from "./storage/persisted";
import { usePlannerStore } from "./planner/planStore";
import { useReadingStore } from "./learn/reading";
import { useRecentSearchStore } from "./search/recentSearches";
import { useSubmittedTermStore } from "./search/submittedTerms";
import { useStudyReminderStore } from "./learn/reminder";
import { useStudyStore } from "./learn/study";

export const PERSISTED_STORES: Persistence[] = [
  useAccountStore,
  useOwnerBackupStore,
  useCheckpointStore,
  useCodeRequestStore,
  useDraftStore,
  useOutboxStore,
  useCollectionDayStore,
  useOpenedPushStore,
  useReadingStore,
  useRecentSearchStore,
  useSubmittedTermStore,
  useStudyStore,
  useStudyReminderStore,
  useFeedStore,
  useHomeAddressStore,
  usePlannerStore,
  useTickStore,
  useDeadlineReminderStore,
  useLegacyChecklistSettingsStore,
  useRecordStore,
];

export async function loadStores(onError: StoreErrorListener): Promise<void> {
  await Promise.all(PERSISTED_STORES.map((store) => store.load(onError)));
}

export async function eraseAccountStores(): Promise<void> {
  const stores = PERSISTED_STORES.filter((store) => store.scope === "account");
  await Promise.all(stores.map((store) => store.erase()));
}

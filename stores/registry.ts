import { useAccountStore, useOwnerBackupStore } from "./account";
import { useChecklistSettingsStore, useTickStore } from "./checklists";
import { useCollectionDayStore } from "./collectionDays";
import { useDraftStore } from "./drafts";
import { useFeedStore } from "./feeds";
import { useHomeAddressStore } from "./homeAddress";
import { useOpenedPushStore } from "./openedPushes";
import type { StoreErrorListener, Persistence } from "./persisted";
import { usePlannerStore } from "./planner";
import { useReadingStore } from "./reading";
import { useRecentSearchStore } from "./recentSearches";
import { useStudyStore } from "./study";

export const PERSISTED_STORES: Persistence[] = [
  useAccountStore,
  useOwnerBackupStore,
  useDraftStore,
  useCollectionDayStore,
  useOpenedPushStore,
  useReadingStore,
  useRecentSearchStore,
  useStudyStore,
  useFeedStore,
  useHomeAddressStore,
  usePlannerStore,
  useTickStore,
  useChecklistSettingsStore,
];

export async function loadStores(onError: StoreErrorListener): Promise<void> {
  await Promise.all(PERSISTED_STORES.map((store) => store.load(onError)));
}

export async function eraseAccountStores(): Promise<void> {
  const stores = PERSISTED_STORES.filter((store) => store.scope === "account");
  await Promise.all(stores.map((store) => store.erase()));
}

import { z } from "zod";

import { japanDate } from "@/contract/japanTime";
import { matchKey } from "@/contract/matching";
import { createPersistedStore } from "@/stores/storage/persisted";

/** Today's terms that count toward the popular terms. Servers share no record of a searcher. */
export const useSubmittedTermStore = createPersistedStore({
  name: "submittedTerms",
  scope: "account",
  version: 1,
  schema: z.object({ date: z.string().nullable(), termKeys: z.array(z.string()) }),
  initial: { date: null, termKeys: [] },
});

function listTodaysTermKeys(): string[] {
  const { date, termKeys } = useSubmittedTermStore.getState();
  return date === japanDate(new Date()) ? termKeys : [];
}

export function wasSubmittedToday(term: string): boolean {
  return listTodaysTermKeys().includes(matchKey(term));
}

export function addSubmittedTerm(term: string): void {
  useSubmittedTermStore.setState({
    date: japanDate(new Date()),
    termKeys: [...listTodaysTermKeys(), matchKey(term)],
  });
}

import { useEffect } from "react";

/** One query for each lazily built index: as written, initial consonants and romaji. */
const WARM_UP_QUERIES = ["우산", "ㅇㅅ", "kasa"];

/** Builds the indexes of `search`, one per task, while the screen and the keyboard open. */
export function useSearchWarmUp(search: (query: string) => unknown): void {
  useEffect(() => {
    const timers = WARM_UP_QUERIES.map((query) => setTimeout(() => search(query)));
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [search]);
}

import { z } from "zod";

import { createPersistedStore } from "@/stores/storage/persisted";

/** Which reading help is drawn with Japanese. */
export const useReadingStore = createPersistedStore({
  name: "reading",
  scope: "device",
  version: 1,
  schema: z.object({ furigana: z.boolean(), hangul: z.boolean() }),
  initial: { furigana: true, hangul: true },
});

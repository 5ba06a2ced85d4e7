import { deleteRecord, saveRecord } from "@/stores/sync/records";

export function setSentenceStarred(sentenceId: number, isStarred: boolean): void {
  const key = String(sentenceId);
  if (isStarred) saveRecord("starred_sentences", key, { starred_at: new Date().toISOString() });
  else deleteRecord("starred_sentences", key);
}

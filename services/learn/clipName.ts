import type { Utterance } from "@/content/learning/types";

/** Names an utterance of any kind in a link: "sentence_012". */
export function clipNameOf({ audio_file }: Utterance): string {
  return audio_file.replace(/\.\w+$/, "");
}

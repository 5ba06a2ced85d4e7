import type { Place } from "@/contract/places";

import type { PostDraft } from "./postDraft";

/** Each job field that a linked place fills in, and its source. */
const PLACE_SOURCES = [
  ["workplace", "name"],
  ["employer_name", "name"],
  ["employer_address", "address"],
  ["employer_contact", "phone"],
] as const;

/** Links `place` instead of `previousPlace`, and fills in the fields that the author has not typed. */
export function linkJobPlace(draft: PostDraft, place: Place, previousPlace?: Place): PostDraft {
  const linkedDraft = { ...draft, place_id: place.id };
  for (const [field, source] of PLACE_SOURCES) {
    const isTyped = draft[field] !== "" && draft[field] !== previousPlace?.[source];
    if (!isTyped) linkedDraft[field] = place[source] ?? "";
  }
  return linkedDraft;
}

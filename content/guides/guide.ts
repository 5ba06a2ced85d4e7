import type { ShortcutId } from "@/constants/shortcuts";
import type { EmergencyContact } from "@/content/emergency";
import type { StationId } from "@/content/places/stations";
import type { PublicPlace } from "@/content/places/types";
import type { Source } from "@/content/source";

/** With `kind`, it is the user's own ward office, or else the nearest public place of that kind. */
type GuidePlace = { kind: PublicPlace["kind"] } | { stationId: StationId } | { sightId: string };

export interface Guide {
  /** Links hold it, so it never changes. */
  id: string;
  title: string;
  /** One line, for lists. */
  summary: string;
  /** The answer in one paragraph. It is also the `detail` of the guide's checklist steps. */
  answer: string;
  steps: readonly { title: string; detail: string }[];
  bring: readonly string[];
  /** Empty when no source gives an amount. */
  costs: readonly { label: string; amount: string }[];
  /** Ids in SENTENCES. */
  sentenceIds: readonly number[];
  /** Ids in HELP_CARDS, to show before the sentences. */
  helpCardIds?: readonly number[];
  /** In the order in which the steps visit them. */
  places: readonly GuidePlace[];
  /** Emergency contacts are named by id, since the server can correct their numbers. */
  contactIds?: readonly EmergencyContact["id"][];
  helplines?: readonly Helpline[];
  shortcutIds?: readonly ShortcutId[];
  /** Search terms other than `title`. */
  aliases: readonly string[];
  sources: readonly Source[];
}

export interface Helpline {
  label: string;
  number: string;
  note: string;
}

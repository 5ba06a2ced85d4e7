import type { IconName } from "@/constants/icons";
import type { Hue } from "@/constants/palette";
import type { BundledKind } from "@/constants/searchGroups";
import type { ScreenPath } from "@/constants/searchScreens";
import { listKeywords } from "@/content/glossary/keywords/keywords";
import type { Utterance } from "@/content/learning/types";
import type { WasteItem } from "@/content/waste/items";

import type { SearchFields } from "./termScorer";

export interface LinkContent {
  title: string;
  detail: string;
  icon: IconName;
  hue: Hue;
}

type RowContent =
  | { type: "link"; link: LinkContent }
  | { type: "waste"; wasteItem: WasteItem }
  | { type: "utterance"; utterance: Utterance };

/** A result of Home's search that needs no network. */
export interface BundledItem {
  kind: BundledKind;
  /** The screen that its row opens. */
  href: ScreenPath;
  row: RowContent;
  fields: SearchFields;
}

/** Creates an item that is shown as a `LinkRow`. Its title is one of its names. */
export function createLinkItem(
  kind: BundledKind,
  href: ScreenPath,
  link: LinkContent,
  { names = [], ...fields }: Partial<SearchFields> = {},
): BundledItem {
  const row = { type: "link", link } as const;
  return { kind, href, row, fields: { ...fields, names: [link.title, ...names] } };
}

/** Returns `fields` with the keywords of the item's screen. Contacts share one screen, so they get none. */
export function getItemFields({ kind, href, fields }: BundledItem): SearchFields {
  if (kind === "contact") return fields;
  return { ...fields, aliases: [...(fields.aliases ?? []), ...listKeywords(href)] };
}

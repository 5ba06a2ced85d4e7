import type { ScreenPath } from "@/constants/searchScreens";
import { SHORTCUTS } from "@/constants/shortcuts";

import type { LinkContent } from "./bundledItem";

/** Returns the link to a new question whose title is `query`. */
export function createAskLink(query: string): LinkContent & { href: ScreenPath } {
  const href = `${SHORTCUTS.ask.href}&${new URLSearchParams({ title: query })}` as const;
  return { ...SHORTCUTS.ask, title: "커뮤니티에 물어보기", href };
}

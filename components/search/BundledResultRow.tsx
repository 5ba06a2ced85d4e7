import { router } from "expo-router";
import type { ReactNode } from "react";

import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import type { ScreenPath } from "@/constants/searchScreens";
import type { LinkContent } from "@/services/search/bundledItem";
import type { RankedMatch } from "@/services/search/rankedSearch";
import { addRecentSearch } from "@/stores/search/recentSearches";

import { BundledItemRow } from "./BundledItemRow";
import { MissingWordNote } from "./MissingWordNote";

const TAB_HREF = /^\/(weather|places|community|learn|my)([/?]|$)/;

interface TabLinkRowProps {
  link: LinkContent;
  href: ScreenPath;
  query: string;
}

/** Opens a screen inside a tab. The tabs are below the search on the stack, so the search closes. */
function TabLinkRow({ link, href, query }: TabLinkRowProps): ReactNode {
  function openTab(): void {
    addRecentSearch(query);
    router.dismissTo(href, { withAnchor: true });
  }
  const tile = <IconTile icon={link.icon} hue={link.hue} />;
  return <Row title={link.title} detail={link.detail} leading={tile} onPress={openTab} />;
}

interface BundledResultRowProps {
  match: RankedMatch;
  query: string;
}

export function BundledResultRow({ match, query }: BundledResultRowProps): ReactNode {
  const { item, missingWord } = match;
  return (
    <>
      {item.row.type === "link" && TAB_HREF.test(item.href) ? (
        <TabLinkRow link={item.row.link} href={item.href} query={query} />
      ) : (
        <BundledItemRow item={item} />
      )}
      <MissingWordNote word={missingWord} isBelowRow />
    </>
  );
}

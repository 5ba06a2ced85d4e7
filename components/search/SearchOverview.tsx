import { memo, type ReactNode, useMemo } from "react";

import { PostRow } from "@/components/community/PostRow";
import { LinkRow } from "@/components/navigation/LinkRow";
import { PlaceRow } from "@/components/places/PlaceRow";
import { Footnote } from "@/components/ui/Footnote";
import { GroupedList } from "@/components/ui/GroupedList";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { type RemoteResults, useRemoteResults } from "@/hooks/search/useRemoteResults";
import { createAskLink } from "@/services/search/askLink";
import { listNearSpellings, searchBundledContent } from "@/services/search/bundledSearch";

import { BundledResultRow } from "./BundledResultRow";
import { NearSpellings } from "./NearSpellings";
import { NoResults } from "./NoResults";
import { RemoteStatus } from "./RemoteStatus";
import { ResultSection, type ResultSectionProps } from "./ResultSection";

/** In points. FlashList's default would render two more groups off screen at each keystroke. */
const DRAW_DISTANCE = 50;

interface SearchOverviewProps {
  query: string;
  /** Whether typing has paused, so that the server may be asked. */
  isDebounced: boolean;
  onChangeQuery(query: string): void;
}

interface ListSection {
  id: string;
  element: ReactNode;
}

const PARTIAL_MATCH_NOTE: ListSection = {
  id: "partialMatchNote",
  element: <Footnote>아래는 검색어와 꼭 맞지는 않는 비슷한 결과예요</Footnote>,
};

/** Complete matches are listed above the near spellings, and partial ones below. */
type Position = "above" | "below";

/** Returns no section if `props.items` is empty. */
function createSections<Item>(position: Position, props: ResultSectionProps<Item>): ListSection[] {
  if (props.items.length === 0) return [];
  return [{ id: `${props.kind} ${position}`, element: <ResultSection {...props} /> }];
}

function getBundledSections(query: string): Record<Position, ListSection[]> {
  const groups = searchBundledContent(query);
  const listSections = (position: Position): ListSection[] =>
    groups
      .filter(({ isPartial }) => position === (isPartial ? "below" : "above"))
      .flatMap(({ kind, matches }) =>
        createSections(position, {
          kind,
          query,
          items: matches,
          renderRow: (match) => <BundledResultRow match={match} query={query} />,
        }),
      );
  return { above: listSections("above"), below: listSections("below") };
}

/** After the timeout the partial bundled matches are on screen, so every row goes below them. */
function listRemoteSections(
  query: string,
  remote: RemoteResults,
  position: Position,
): ListSection[] {
  const hasPosition = ({ missing_word }: { missing_word?: string }): boolean =>
    position === (remote.hasTimedOut || missing_word ? "below" : "above");
  return [
    ...createSections(position, {
      kind: "place",
      query,
      items: remote.places.filter(hasPosition),
      renderRow: (place) => <PlaceRow place={place} />,
    }),
    ...createSections(position, {
      kind: "post",
      query,
      items: remote.posts.filter(hasPosition),
      renderRow: (post) => <PostRow post={post} showsBoard />,
    }),
  ];
}

/** Lists complete matches before partial ones. For one `query`, result rows are only ever appended. */
export const SearchOverview = memo(function SearchOverview({
  query,
  isDebounced,
  onChangeQuery,
}: SearchOverviewProps): ReactNode {
  // React skips an unchanged element, so these do not render again when the server answers.
  const bundledSections = useMemo(() => getBundledSections(query), [query]);
  const remote = useRemoteResults(query, isDebounced);

  const sections = [...bundledSections.above];
  if (!remote.isLoading || remote.hasTimedOut) {
    sections.push(...listRemoteSections(query, remote, "above"));
    const spellings = sections.length === 0 ? listNearSpellings(query) : [];
    if (spellings.length > 0) {
      const element = <NearSpellings spellings={spellings} onSelect={onChangeQuery} />;
      sections.push({ id: "nearSpellings", element });
    }
    if (bundledSections.below.length > 0) sections.push(PARTIAL_MATCH_NOTE);
    sections.push(...bundledSections.below, ...listRemoteSections(query, remote, "below"));
  }
  const hasNoResults = sections.length === 0 && !remote.hasError;

  return (
    <GroupedList
      separate
      drawDistance={DRAW_DISTANCE}
      items={sections}
      renderRow={({ element }) => element}
      scrollResetKey={query}
      footer={
        <>
          <RemoteStatus remote={remote} />
          {!remote.isLoading && hasNoResults && <NoResults query={query} />}
          {!remote.isLoading && !hasNoResults && (
            <Section title="찾는 답이 없나요?">
              <RowGroup>
                <LinkRow {...createAskLink(query)} />
              </RowGroup>
            </Section>
          )}
        </>
      }
    />
  );
});

import { memo, type ReactNode, useMemo } from "react";
import { Keyboard } from "react-native";

import { LinkRow } from "@/components/navigation/LinkRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { type RemoteResults, useRemoteResults } from "@/hooks/search/useRemoteResults";
import { createAskLink } from "@/services/search/askLink";
import { searchBundledContent } from "@/services/search/bundledSearch";

import { BundledGroups } from "./BundledGroups";
import { NearSpellings } from "./NearSpellings";
import { NoResults } from "./NoResults";
import { RemoteSections } from "./RemoteSections";
import { RemoteStatus } from "./RemoteStatus";

interface SearchOverviewProps {
  query: string;
  /** Whether typing has paused, so that the server may be asked. */
  isDebounced: boolean;
  onChangeQuery(query: string): void;
}

/**
 * Returns the server's rows that belong above, or else below, the partial bundled matches. After the
 * timeout those are already on screen, so every row goes below them.
 */
function filterRemoteRows(
  { places, posts, hasTimedOut }: RemoteResults,
  position: "above" | "below",
): Pick<RemoteResults, "places" | "posts"> {
  const hasPosition = ({ missing_word }: { missing_word?: string }): boolean =>
    position === (hasTimedOut || missing_word ? "below" : "above");
  return { places: places.filter(hasPosition), posts: posts.filter(hasPosition) };
}

/** Lists complete matches before partial ones. For one `query`, result rows are only ever appended. */
export const SearchOverview = memo(function SearchOverview({
  query,
  isDebounced,
  onChangeQuery,
}: SearchOverviewProps): ReactNode {
  const groups = useMemo(() => searchBundledContent(query), [query]);
  const remote = useRemoteResults(query, isDebounced);
  const completeGroups = groups.filter(({ isPartial }) => !isPartial);
  const upperRows = filterRemoteRows(remote, "above");
  const completeCount = completeGroups.length + upperRows.places.length + upperRows.posts.length;
  const hasResults = groups.length + remote.places.length + remote.posts.length > 0;

  return (
    <ScrollBody onScrollBeginDrag={Keyboard.dismiss}>
      <BundledGroups groups={completeGroups} query={query} />
      {(!remote.isLoading || remote.hasTimedOut) && (
        <>
          <RemoteSections {...upperRows} query={query} />
          {completeCount === 0 && <NearSpellings query={query} onSelect={onChangeQuery} />}
          <BundledGroups groups={groups.filter(({ isPartial }) => isPartial)} query={query} />
          <RemoteSections {...filterRemoteRows(remote, "below")} query={query} />
        </>
      )}
      <RemoteStatus remote={remote} />
      {!remote.isLoading && !hasResults && <NoResults query={query} />}
      {!remote.isLoading && hasResults && (
        <Section title="찾는 답이 없나요?">
          <RowGroup>
            <LinkRow {...createAskLink(query)} />
          </RowGroup>
        </Section>
      )}
    </ScrollBody>
  );
});

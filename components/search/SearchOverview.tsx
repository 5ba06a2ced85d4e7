import { memo, type ReactNode, useMemo } from "react";
import { Keyboard } from "react-native";

import { PostRow } from "@/components/community/PostRow";
import { PlaceRow } from "@/components/places/PlaceRow";
import { Banner } from "@/components/ui/Banner";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { LoadingState, UpdateRequiredBanner } from "@/components/ui/States";
import { listPlaces } from "@/contract/places";
import { listPosts } from "@/contract/posts";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useIsUpdateRequired } from "@/hooks/api/useAppUpdate";
import { searchBundledContent } from "@/services/search/bundledSearch";

import { BundledResultRow } from "./BundledResultRow";
import { NoResults } from "./NoResults";
import { ResultSection } from "./ResultSection";

interface RemoteResultsProps {
  query: string;
  hasBundledResults: boolean;
}

const RemoteResults = memo(function RemoteResults({
  query,
  hasBundledResults,
}: RemoteResultsProps): ReactNode {
  const places = useApiPages(listPlaces, { query: { q: query } }, { keepPrevious: true });
  const posts = useApiPages(listPosts, { query: { q: query } }, { keepPrevious: true });
  const isUpdateRequired = useIsUpdateRequired();
  const lists = [places, posts];
  const hasError = lists.some(({ isError }) => isError);
  const hasResults = lists.some(({ data }) => data?.length);

  if (isUpdateRequired)
    return <UpdateRequiredBanner message="앱을 업데이트하면 장소와 글도 찾을 수 있어요" />;
  if (!hasResults && lists.some(({ isFetching }) => isFetching)) return <LoadingState />;
  if (!hasResults && !hasError) return !hasBundledResults && <NoResults />;
  return (
    <>
      {lists.some(({ isPlaceholderData }) => isPlaceholderData) && <LoadingState />}
      <ResultSection
        kind="place"
        query={query}
        items={places.data ?? []}
        renderRow={(place) => <PlaceRow place={place} />}
      />
      <ResultSection
        kind="post"
        query={query}
        items={posts.data ?? []}
        renderRow={(post) => <PostRow post={post} showsBoard />}
      />
      {hasError && (
        <Banner
          tone="warning"
          icon="offline"
          message="장소와 글은 불러오지 못했어요"
          action={{ label: "다시 시도", onPress: () => lists.forEach(({ refetch }) => refetch()) }}
        />
      )}
    </>
  );
});

interface SearchOverviewProps {
  query: string;
  /** `query` after the debounce, for the server. Undefined until the first debounce ends. */
  debouncedQuery: string | undefined;
}

export const SearchOverview = memo(function SearchOverview({
  query,
  debouncedQuery,
}: SearchOverviewProps): ReactNode {
  const groups = useMemo(() => searchBundledContent(query), [query]);
  return (
    <ScrollBody onScrollBeginDrag={Keyboard.dismiss}>
      {groups.map(({ kind, results }) => (
        <ResultSection
          key={kind}
          kind={kind}
          query={query}
          items={results}
          renderRow={(result) => <BundledResultRow result={result} />}
        />
      ))}
      {debouncedQuery !== undefined && (
        <RemoteResults query={debouncedQuery} hasBundledResults={groups.length > 0} />
      )}
    </ScrollBody>
  );
});

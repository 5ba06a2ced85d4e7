import type { ReactNode } from "react";

import { PostRow } from "@/components/community/PostRow";
import { PlaceRow } from "@/components/places/PlaceRow";
import { GroupedList } from "@/components/ui/GroupedList";
import { PagedList } from "@/components/ui/PagedList";
import type { SearchGroupKind } from "@/constants/searchGroups";
import { listPlaces } from "@/contract/places";
import { listPosts } from "@/contract/posts";
import { useApiPages } from "@/hooks/api/useApiPages";
import { searchBundledContent } from "@/services/search/bundledSearch";

import { BundledResultRow } from "./BundledResultRow";
import { NoResults } from "./NoResults";

function PlaceResults({ query }: { query: string }): ReactNode {
  const pages = useApiPages(listPlaces, { query: { q: query } });
  return (
    <PagedList
      pages={pages}
      renderRow={(place) => <PlaceRow place={place} />}
      empty={<NoResults query={query} />}
    />
  );
}

function PostResults({ query }: { query: string }): ReactNode {
  const pages = useApiPages(listPosts, { query: { q: query } });
  return (
    <PagedList
      pages={pages}
      renderRow={(post) => <PostRow post={post} showsBoard />}
      empty={<NoResults query={query} />}
    />
  );
}

/** Every result of the group `kind` for `query`. */
export function GroupResults({ kind, query }: { kind: SearchGroupKind; query: string }): ReactNode {
  if (kind === "place") return <PlaceResults query={query} />;
  if (kind === "post") return <PostResults query={query} />;
  const group = searchBundledContent(query).find((candidate) => candidate.kind === kind);
  return (
    <GroupedList
      items={group?.matches.map((match, index) => ({ ...match, id: index })) ?? []}
      renderRow={(match) => <BundledResultRow match={match} query={query} />}
      empty={<NoResults query={query} />}
    />
  );
}

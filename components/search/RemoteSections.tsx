import type { ReactNode } from "react";

import { PostRow } from "@/components/community/PostRow";
import { PlaceRow } from "@/components/places/PlaceRow";
import type { RemoteResults } from "@/hooks/search/useRemoteResults";

import { ResultSection } from "./ResultSection";

interface RemoteSectionsProps extends Pick<RemoteResults, "places" | "posts"> {
  query: string;
}

export function RemoteSections({ places, posts, query }: RemoteSectionsProps): ReactNode {
  return (
    <>
      <ResultSection
        kind="place"
        query={query}
        items={places}
        renderRow={(place) => <PlaceRow place={place} />}
      />
      <ResultSection
        kind="post"
        query={query}
        items={posts}
        renderRow={(post) => <PostRow post={post} showsBoard />}
      />
    </>
  );
}

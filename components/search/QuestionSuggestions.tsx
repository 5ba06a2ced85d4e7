import { memo, type ReactNode, useMemo } from "react";
import { useDebounce } from "use-debounce";

import { PostRow } from "@/components/community/PostRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { searchField } from "@/contract/fields";
import { listPosts } from "@/contract/posts";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useSearchWarmUp } from "@/hooks/search/useSearchWarmUp";
import {
  findRelatedGuides,
  getTopicQuery,
  GUIDE_WARM_UP_STEPS,
} from "@/services/search/questionSearch";

import { BundledItemRow } from "./BundledItemRow";

const DEBOUNCE_MS = 300;
const MAX_ROW_COUNT_PER_KIND = 2;

/** The guides and solved questions that match a question's `title`. Renders nothing without any. */
export const QuestionSuggestions = memo(function QuestionSuggestions({
  title,
}: {
  title: string;
}): ReactNode {
  useSearchWarmUp(GUIDE_WARM_UP_STEPS);
  const [query] = useDebounce(searchField.safeParse(title).data ?? "", DEBOUNCE_MS);
  const guides = useMemo(() => findRelatedGuides(query), [query]);
  const q = useMemo(() => getTopicQuery(query), [query]);
  const posts = useApiPages(
    listPosts,
    { query: { board: "qa", solved: "true", q } },
    { enabled: q !== "" },
  );
  const solvedQuestions = posts.data ?? [];

  if (guides.length + solvedQuestions.length === 0) return null;
  return (
    <Section title="이미 답이 있을지도 몰라요">
      <RowGroup>
        {guides.slice(0, MAX_ROW_COUNT_PER_KIND).map((guide) => (
          <BundledItemRow key={guide.href} item={guide} />
        ))}
        {solvedQuestions.slice(0, MAX_ROW_COUNT_PER_KIND).map((post) => (
          <PostRow key={post.id} post={post} />
        ))}
      </RowGroup>
    </Section>
  );
});

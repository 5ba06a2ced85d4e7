import { memo, type ReactNode } from "react";

import { Chip } from "@/components/ui/Chip";
import { Footnote } from "@/components/ui/Footnote";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Inline } from "@/components/ui/Inline";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { GAP } from "@/constants/spacing";
import {
  clearRecentSearches,
  removeRecentSearch,
  useRecentSearchStore,
} from "@/stores/search/recentSearches";

const EXAMPLE_QUERIES = ["냉장고", "전입신고", "치과", "난바", "자전거", "불꽃"];

/** Recent searches and examples, shown while the search field is empty. */
export const SearchSuggestions = memo(function SearchSuggestions({
  onSelect,
}: {
  onSelect(query: string): void;
}): ReactNode {
  const recentQueries = useRecentSearchStore((state) => state.queries);
  return (
    <ScrollBody>
      {recentQueries.length > 0 && (
        <Section
          title="최근 검색어"
          action={{ label: "모두 지우기", onPress: clearRecentSearches }}
        >
          <RowGroup>
            {recentQueries.map((query) => (
              <Row
                key={query}
                title={query}
                leading={<Icon name="history" size={20} ink="muted" />}
                onPress={() => onSelect(query)}
                trailing={
                  <IconButton
                    icon="close"
                    label={`${query} 지우기`}
                    ink="muted"
                    size={18}
                    onPress={() => removeRecentSearch(query)}
                  />
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title="이렇게 찾아보세요">
        <Inline gap={GAP.sm} wrap>
          {EXAMPLE_QUERIES.map((query) => (
            <Chip key={query} label={query} onPress={() => onSelect(query)} />
          ))}
        </Inline>
        <Footnote>
          가이드, 버리는 법, 일본어 표현, 병원과 역, 명소, 이웃의 글을 한국어나 일본어로 한 번에
          찾아요.
        </Footnote>
      </Section>
    </ScrollBody>
  );
});

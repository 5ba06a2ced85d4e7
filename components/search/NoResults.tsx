import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/States";
import { createAskLink } from "@/services/search/askLink";

export function NoResults({ query }: { query: string }): ReactNode {
  const { title, href } = createAskLink(query);
  return (
    <EmptyState
      icon="search"
      title="검색 결과가 없어요"
      message="더 짧은 말로 찾아보거나 이웃에게 물어보세요"
      action={{ label: title, onPress: () => router.navigate(href) }}
    />
  );
}

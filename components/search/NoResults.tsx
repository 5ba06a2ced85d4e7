import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/States";

export function NoResults(): ReactNode {
  return (
    <EmptyState
      icon="search"
      title="검색 결과가 없어요"
      message="더 짧은 말이나 일본어 이름으로 찾아보세요"
    />
  );
}

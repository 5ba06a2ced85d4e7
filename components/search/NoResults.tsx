import { router } from "expo-router";
import type { ReactNode } from "react";

import type { Action } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/States";
import { createAskLink } from "@/services/search/askLink";

interface NoResultsProps {
  query: string;
  title?: string;
  message?: string;
  /** The screen's own next step. Asking the community then comes second. */
  action?: Action;
}

export function NoResults({
  query,
  title = "검색 결과가 없어요",
  message = "다른 말로 찾아보거나 이웃에게 물어보세요",
  action,
}: NoResultsProps): ReactNode {
  const link = createAskLink(query);
  const askAction = { label: link.title, onPress: (): void => router.navigate(link.href) };
  return (
    <EmptyState
      icon="search"
      title={title}
      message={message}
      action={action ?? askAction}
      secondaryAction={action && askAction}
    />
  );
}

import { router } from "expo-router";
import { Fragment, type ReactNode } from "react";

import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { SEARCH_GROUP_LABELS, type SearchGroupKind } from "@/constants/searchGroups";

const PREVIEW_ROW_COUNT = 3;

export interface ResultSectionProps<Item> {
  kind: SearchGroupKind;
  query: string;
  items: readonly Item[];
  renderRow(item: Item): ReactNode;
}

/** The first results of one group, with a link to the rest. */
export function ResultSection<Item>({
  kind,
  query,
  items,
  renderRow,
}: ResultSectionProps<Item>): ReactNode {
  const showAll = {
    label: "더 보기",
    onPress: () => router.navigate({ pathname: "/search/[kind]", params: { kind, q: query } }),
  };
  return (
    <Section
      title={SEARCH_GROUP_LABELS[kind]}
      action={items.length > PREVIEW_ROW_COUNT ? showAll : undefined}
    >
      <RowGroup>
        {items.slice(0, PREVIEW_ROW_COUNT).map((item, index) => (
          <Fragment key={index}>{renderRow(item)}</Fragment>
        ))}
      </RowGroup>
    </Section>
  );
}

import type { ReactNode } from "react";

import type { ResultGroup } from "@/services/search/bundledSearch";

import { BundledResultRow } from "./BundledResultRow";
import { ResultSection } from "./ResultSection";

interface BundledGroupsProps {
  groups: ResultGroup[];
  query: string;
}

export function BundledGroups({ groups, query }: BundledGroupsProps): ReactNode {
  return groups.map(({ kind, matches }) => (
    <ResultSection
      key={kind}
      kind={kind}
      query={query}
      items={matches}
      renderRow={(match) => <BundledResultRow match={match} query={query} />}
    />
  ));
}

import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { GroupResults } from "@/components/search/GroupResults";
import { Screen } from "@/components/ui/Screen";
import { SEARCH_GROUP_KINDS, SEARCH_GROUP_LABELS } from "@/constants/searchGroups";
import { searchField } from "@/contract/fields";

export default function SearchGroupScreen(): ReactNode {
  const params = useLocalSearchParams();
  const kind = SEARCH_GROUP_KINDS.find((candidate) => candidate === params.kind);
  const query = searchField.safeParse(params.q).data;
  if (!kind || !query) return <NotFoundScreen />;
  return (
    <Screen title={SEARCH_GROUP_LABELS[kind]}>
      <GroupResults kind={kind} query={query} />
    </Screen>
  );
}

import { router } from "expo-router";
import { memo, type ReactNode } from "react";

import { UtteranceRow } from "@/components/learn/UtteranceRow";
import { WordRow } from "@/components/learn/WordRow";
import { LinkRow } from "@/components/navigation/LinkRow";
import { Row } from "@/components/ui/Row";
import { WasteItemRow } from "@/components/waste/WasteItemRow";
import type { BundledResult } from "@/services/search/bundledSearch";
import { joinDetails } from "@/services/ui/format";

import { MissingWordNote } from "./MissingWordNote";

function renderItem({ kind, item }: BundledResult): ReactNode {
  switch (kind) {
    case "shortcut":
      return <LinkRow {...item} />;
    case "waste":
      return <WasteItemRow item={item} />;
    case "word":
      return <WordRow word={item} />;
    case "sentence":
      return <UtteranceRow utterance={item} />;
    case "step":
      return (
        <Row
          title={item.title}
          detail={item.summary}
          onPress={() => router.navigate(`/step/${item.id}`)}
        />
      );
    case "festival":
      return (
        <Row
          title={item.name}
          detail={item.location}
          onPress={() => router.navigate(`/festivals/${item.id}`)}
        />
      );
    case "itinerary":
      return (
        <Row
          title={item.title}
          detail={joinDetails(item.area, `${item.stops.length}곳`)}
          onPress={() => router.navigate(`/itineraries/${item.id}`)}
        />
      );
  }
}

export const BundledResultRow = memo(function BundledResultRow({
  result,
}: {
  result: BundledResult;
}): ReactNode {
  return (
    <>
      {renderItem(result)}
      <MissingWordNote word={result.missingWord} isBelowRow />
    </>
  );
});

import { memo, type ReactNode, useState } from "react";

import { MissingWordNote } from "@/components/search/MissingWordNote";
import { NearSpellings } from "@/components/search/NearSpellings";
import { NoResults } from "@/components/search/NoResults";
import { Banner } from "@/components/ui/Banner";
import { Chip, ChipBar } from "@/components/ui/Chip";
import { GroupedList } from "@/components/ui/GroupedList";
import { WASTE_ITEMS_COMMON_FIRST } from "@/content/waste/items";
import { WASTE_SOURCE, WASTE_STREAMS, type WasteStream } from "@/content/waste/streams";
import { openLink } from "@/hooks/navigation/openLink";
import { listWasteSpellings, searchWaste, type WasteResult } from "@/services/waste/wasteSearch";

import { NextCollectionCard } from "./NextCollectionCard";
import { StreamCard } from "./StreamCard";
import { WasteItemRow } from "./WasteItemRow";
import { WasteSource } from "./WasteSource";

function renderRow(item: WasteResult): ReactNode {
  return (
    <>
      <WasteItemRow item={item} />
      <MissingWordNote word={item.missingWord} isBelowRow />
    </>
  );
}

interface StreamFilterProps {
  selectedStream: WasteStream | null;
  onSelect(stream: WasteStream | null): void;
}

function StreamFilter({ selectedStream, onSelect }: StreamFilterProps): ReactNode {
  return (
    <>
      <ChipBar>
        <Chip label="전체" selected={!selectedStream} onPress={() => onSelect(null)} />
        {WASTE_STREAMS.map((stream) => (
          <Chip
            key={stream.id}
            label={stream.name_ko}
            selected={stream === selectedStream}
            onPress={() => onSelect(stream)}
          />
        ))}
      </ChipBar>
      {selectedStream ? <StreamCard stream={selectedStream} /> : <NextCollectionCard />}
    </>
  );
}

interface WasteListProps {
  query: string;
  initialStreamId?: string;
  onSelectSpelling(query: string): void;
}

function NoMatch({ query, onSelectSpelling }: WasteListProps): ReactNode {
  const spellings = listWasteSpellings(query);
  return (
    <>
      {spellings.length > 0 && <NearSpellings spellings={spellings} onSelect={onSelectSpelling} />}
      <NoResults
        query={query}
        title="사전에 없는 물건이에요"
        action={{ label: "오사카시 품목표 열기", onPress: () => openLink(WASTE_SOURCE.url) }}
      />
    </>
  );
}

/** Lists the items that match `query`, or every item by stream when `query` is empty. */
export const WasteList = memo(function WasteList({
  query,
  initialStreamId,
  onSelectSpelling,
}: WasteListProps): ReactNode {
  const [selectedStream, setSelectedStream] = useState(
    WASTE_STREAMS.find(({ id }) => id === initialStreamId) ?? null,
  );
  // Both branches return the same list, so the first keystroke recycles the mounted rows.
  const listProps = { renderRow, scrollResetKey: query, footer: <WasteSource /> };

  if (query === "") {
    return (
      <GroupedList
        {...listProps}
        items={WASTE_ITEMS_COMMON_FIRST.filter(
          ({ stream }) => !selectedStream || stream === selectedStream,
        )}
        header={<StreamFilter selectedStream={selectedStream} onSelect={setSelectedStream} />}
      />
    );
  }

  const { items, notice } = searchWaste(query);
  return (
    <GroupedList
      {...listProps}
      items={items}
      header={notice && <Banner message={notice} />}
      empty={!notice && <NoMatch query={query} onSelectSpelling={onSelectSpelling} />}
    />
  );
});

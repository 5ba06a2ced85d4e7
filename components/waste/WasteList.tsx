import { memo, type ReactNode, useState } from "react";

import { MissingWordNote } from "@/components/search/MissingWordNote";
import { Banner } from "@/components/ui/Banner";
import { Chip, ChipBar } from "@/components/ui/Chip";
import { GroupedList } from "@/components/ui/GroupedList";
import { EmptyState } from "@/components/ui/States";
import { WASTE_ITEMS_COMMON_FIRST } from "@/content/waste/items";
import { WASTE_SOURCE, WASTE_STREAMS, type WasteStream } from "@/content/waste/streams";
import { openLink } from "@/hooks/navigation/openLink";
import { searchWaste, type WasteResult } from "@/services/waste/wasteSearch";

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

function NoMatch(): ReactNode {
  return (
    <EmptyState
      icon="search"
      title="사전에 없는 물건이에요"
      message="다른 이름으로 찾아보거나 오사카시의 품목표에서 확인해 주세요"
      action={{ label: "오사카시 품목표 열기", onPress: () => openLink(WASTE_SOURCE.url) }}
    />
  );
}

interface WasteListProps {
  query: string;
  initialStreamId?: string;
}

/** Lists the items that match `query`, or every item by stream when `query` is empty. */
export const WasteList = memo(function WasteList({
  query,
  initialStreamId,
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
      empty={!notice && <NoMatch />}
    />
  );
});

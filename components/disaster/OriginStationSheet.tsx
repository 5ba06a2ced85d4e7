import { type ReactNode, useState } from "react";

import { Field } from "@/components/ui/Field";
import { Footnote } from "@/components/ui/Footnote";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { type Station, STATIONS } from "@/content/places/stations";
import { matchKey } from "@/contract/matching";

const MAX_RESULT_COUNT = 5;

function findStations(query: string): Station[] {
  const key = matchKey(query.trim().replace(/[역駅]$/, ""));
  if (!key) return [];
  return STATIONS.filter(({ name_ko, name_ja, aliases }) =>
    [name_ko, name_ja, ...aliases].some((name) => matchKey(name).includes(key)),
  )
    .sort((left, right) => left.name_ko.length - right.name_ko.length)
    .slice(0, MAX_RESULT_COUNT);
}

interface OriginStationSheetProps {
  onSelect(station: Station): void;
  onClose(): void;
}

export function OriginStationSheet({ onSelect, onClose }: OriginStationSheetProps): ReactNode {
  const [query, setQuery] = useState("");
  const stations = findStations(query);
  return (
    <Sheet title="가까운 역 고르기" onClose={onClose}>
      <Field label="역 이름" autoFocus autoCorrect={false} value={query} onChangeText={setQuery} />
      {stations.length > 0 ? (
        <RowGroup>
          {stations.map((station) => (
            <Row
              key={station.id}
              title={`${station.name_ko}역`}
              detail={station.name_ja}
              onPress={() => {
                onSelect(station);
                onClose();
              }}
            />
          ))}
        </RowGroup>
      ) : (
        <Footnote>
          한글이나 일본어로 적어 주세요. 나오지 않으면 근처의 다른 역을 적어 보세요.
        </Footnote>
      )}
    </Sheet>
  );
}

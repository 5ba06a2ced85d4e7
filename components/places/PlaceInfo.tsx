import type { ReactNode } from "react";

import { RowGroup } from "@/components/ui/RowGroup";
import type { Place } from "@/contract/places";

import { InfoRow } from "./InfoRow";

export function PlaceInfo({ place }: { place: Place }): ReactNode {
  return (
    <RowGroup>
      {!!place.hours_text && <InfoRow icon="clock" label="영업시간" value={place.hours_text} />}
      {!!place.phone && <InfoRow icon="phone" label="전화번호" value={place.phone} />}
      <InfoRow
        icon="translate"
        label="한국어 응대"
        value={place.korean_spoken ? "한국어가 통해요" : "한국어가 통하지 않을 수 있어요"}
      />
    </RowGroup>
  );
}

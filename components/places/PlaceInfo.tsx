import type { ReactNode } from "react";

import { RowGroup } from "@/components/ui/RowGroup";
import { formatDepartments } from "@/services/places/placeFormat";
import type { IdentifiedPlaceCopy } from "@/services/places/savedPlaces";

import { HoursTable } from "./HoursTable";
import { InfoRow } from "./InfoRow";
import { JapaneseNameCard } from "./JapaneseNameCard";

export function PlaceInfo({ place }: { place: IdentifiedPlaceCopy }): ReactNode {
  const { departments, opening_hours, hours_text, phone, name_ja } = place;
  return (
    <>
      <RowGroup>
        {departments.length > 0 && (
          <InfoRow icon="hospital" label="진료과" value={formatDepartments(departments)} />
        )}
        {!!(opening_hours || hours_text) && (
          <InfoRow icon="clock" label="영업시간" value={hours_text}>
            {opening_hours && <HoursTable hours={opening_hours} />}
          </InfoRow>
        )}
        {!!phone && <InfoRow icon="phone" label="전화번호" value={phone} />}
        <InfoRow
          icon="translate"
          label="한국어 응대"
          value={place.korean_spoken ? "한국어가 통해요" : "한국어가 통하지 않을 수 있어요"}
        />
      </RowGroup>
      {!!name_ja && <JapaneseNameCard name={name_ja} />}
    </>
  );
}

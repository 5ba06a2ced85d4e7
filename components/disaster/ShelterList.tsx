import { type ReactNode, useMemo, useState } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { GroupedList } from "@/components/ui/GroupedList";
import { Inline } from "@/components/ui/Inline";
import { GAP } from "@/constants/spacing";
import type { Station } from "@/content/places/stations";
import type { Shelter } from "@/contract/shelters";
import { useLocationFix } from "@/hooks/map/useLocationFix";
import { filterShelters, sortSheltersByDistance } from "@/services/disaster/nearestShelters";
import {
  getShelterAdvice,
  PURPOSE_OPTIONS,
  type PurposeOption,
} from "@/services/disaster/shelterAdvice";
import { getPosition } from "@/services/map/location";

import { OriginBanner } from "./OriginBanner";
import { OriginStationSheet } from "./OriginStationSheet";
import { ShelterNotices } from "./ShelterNotices";
import { ShelterRow } from "./ShelterRow";

/** Few enough that GSI's notices below the rows are seen. */
const COLLAPSED_ROW_COUNT = 5;

interface ShelterListProps {
  shelters: readonly Shelter[];
  purpose: PurposeOption;
  onPurposeChange(purpose: PurposeOption): void;
  hasSaveFailed: boolean;
}

export function ShelterList({
  shelters,
  purpose,
  onPurposeChange,
  hasSaveFailed,
}: ShelterListProps): ReactNode {
  const fix = useLocationFix().data;
  const [station, setStation] = useState<Station>();
  const [isPickingStation, setIsPickingStation] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const position = getPosition(fix);
  const origin = position ?? station;
  const matches = useMemo(() => filterShelters(shelters, purpose.id), [shelters, purpose]);
  const sorted = useMemo(
    () => (origin ? sortSheltersByDistance(matches, origin) : []),
    [matches, origin],
  );
  const rows = isExpanded ? sorted : sorted.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <>
      <GroupedList
        items={rows}
        renderRow={(item) =>
          origin && <ShelterRow item={item} origin={origin} purpose={purpose.id} />
        }
        header={
          <>
            <Inline wrap gap={GAP.sm}>
              {PURPOSE_OPTIONS.map((option) => (
                <Chip
                  key={option.id}
                  label={option.label}
                  selected={option === purpose}
                  onPress={() => onPurposeChange(option)}
                />
              ))}
            </Inline>
            <Banner
              tone="warning"
              message={getShelterAdvice(purpose, matches.length, sorted[0]?.distanceMetres)}
            />
            <OriginBanner fix={fix} station={station} />
            {!position && (
              <Button
                kind={station ? "soft" : "filled"}
                icon="train"
                label="가까운 역으로 찾기"
                onPress={() => setIsPickingStation(true)}
              />
            )}
          </>
        }
        footer={
          <>
            {rows.length < sorted.length && (
              <Button kind="neutral" label="더 보기" onPress={() => setIsExpanded(true)} />
            )}
            {hasSaveFailed && (
              <Banner
                tone="danger"
                message="목록을 휴대폰에 저장하지 못했어요. 저장 공간을 확인해 주세요."
              />
            )}
            <ShelterNotices />
          </>
        }
      />
      {isPickingStation && (
        <OriginStationSheet onSelect={setStation} onClose={() => setIsPickingStation(false)} />
      )}
    </>
  );
}

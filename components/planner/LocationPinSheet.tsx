import { type ReactNode, useState } from "react";
import { useWindowDimensions } from "react-native";

import { MapCard } from "@/components/map/MapCard";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { Sheet } from "@/components/ui/Sheet";
import type { Point } from "@/contract/geography";
import { boxAround, NAMBA_STATION } from "@/services/map/geometry";
import { getStreetLevelBox } from "@/services/places/placePins";

/** Small enough that the sheet does not scroll, which would intercept the map's gestures. */
const MAP_HEIGHT_RATIO = 0.45;
const DISTRICT_RADIUS_METRES = 1200;
const PIN_APPEARANCE = { id: "picked", label: "선택한 위치", mark: "pin", hue: "blue" } as const;

interface LocationPinSheetProps {
  initialPoint: Point | null;
  /** Where the map opens without an `initialPoint`. */
  defaultCenter?: Point;
  onConfirm(point: Point): void;
  onClose(): void;
}

export function LocationPinSheet({
  initialPoint,
  defaultCenter = NAMBA_STATION,
  onConfirm,
  onClose,
}: LocationPinSheetProps): ReactNode {
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_RATIO;
  const [point, setPoint] = useState(initialPoint);
  return (
    <Sheet title="위치 정하기" onClose={onClose}>
      <MapCard
        focus={
          initialPoint
            ? getStreetLevelBox(initialPoint)
            : boxAround(defaultCenter, DISTRICT_RADIUS_METRES)
        }
        height={mapHeight}
        pins={point ? [{ ...point, ...PIN_APPEARANCE }] : []}
        selectedId={PIN_APPEARANCE.id}
        onPick={setPoint}
      />
      <Footnote>지도를 눌러 핀을 놓아 주세요.</Footnote>
      <Button
        label="이 위치로 정하기"
        disabled={!point}
        onPress={() => point && onConfirm(point)}
      />
    </Sheet>
  );
}

import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { MapCard } from "@/components/map/MapCard";
import { Button } from "@/components/ui/Button";
import { FieldError } from "@/components/ui/Footnote";
import type { Box, Point } from "@/contract/geography";
import { OUTSIDE_PREFECTURE_ERROR } from "@/contract/placeFields";
import { isPointOutsideOsaka } from "@/contract/prefecture";
import { useMapFocus } from "@/hooks/map/useMapFocus";
import { getStreetLevelBox } from "@/services/places/placePins";

import { LocateButton } from "./LocateButton";

/** Small enough that the sheet does not scroll, which would intercept the map's gestures. */
const MAP_HEIGHT_RATIO = 0.4;
const PIN_APPEARANCE = { id: "picked", label: "선택한 위치", mark: "pin", hue: "blue" } as const;

interface PinPickerProps {
  initialPoint: Point | null;
  /** Where the map opens without an `initialPoint`. */
  defaultFocus: Box;
  /** Refuses a point outside Osaka Prefecture. */
  isOsakaOnly?: boolean;
  onConfirm(point: Point): void;
}

export function PinPicker({
  initialPoint,
  defaultFocus,
  isOsakaOnly,
  onConfirm,
}: PinPickerProps): ReactNode {
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_RATIO;
  const [point, setPoint] = useState(initialPoint);
  const [mapFocus, moveMap] = useMapFocus(
    initialPoint ? getStreetLevelBox(initialPoint) : defaultFocus,
  );
  const isOutside = isOsakaOnly && point !== null && isPointOutsideOsaka(point);

  function movePinToUser(position: Point): void {
    setPoint(position);
    moveMap(getStreetLevelBox(position));
  }

  return (
    <>
      {/* A sibling of the card, so that a build without a map can still set the pin. */}
      <View>
        <MapCard
          {...mapFocus}
          height={mapHeight}
          pins={point ? [{ ...point, ...PIN_APPEARANCE }] : []}
          selectedId={PIN_APPEARANCE.id}
          onPick={setPoint}
        />
        <LocateButton isOsakaOnly={isOsakaOnly} onLocate={movePinToUser} />
      </View>
      {isOutside && <FieldError message={OUTSIDE_PREFECTURE_ERROR} />}
      <Button
        label="이 위치로 정하기"
        disabled={!point || isOutside}
        onPress={() => point && onConfirm(point)}
      />
    </>
  );
}

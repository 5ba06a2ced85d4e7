import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MapCard } from "@/components/map/MapCard";
import { LinkRow } from "@/components/navigation/LinkRow";
import { PhotoStrip } from "@/components/photos/PhotoStrip";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Icon } from "@/components/ui/Icon";
import { Inline } from "@/components/ui/Inline";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { Surface } from "@/components/ui/Surface";
import { PLACE_STATUS_BADGES } from "@/constants/places";
import { SHORTCUTS } from "@/constants/shortcuts";
import { japanDate } from "@/contract/japanTime";
import type { Place } from "@/contract/places";
import { useDial } from "@/hooks/emergency/useDial";
import { openDirections } from "@/hooks/map/openDirections";
import { formatDate } from "@/services/ui/format";
import { formatStatusMessage } from "@/services/places/placeFormat";
import { createPlacePin, getStreetLevelBox } from "@/services/places/placePins";

import { PlaceHeader } from "./PlaceHeader";
import { PlaceInfo } from "./PlaceInfo";

const MAP_HEIGHT = 180;

interface PlaceDetailProps {
  place: Place;
  /** Omitted when the viewer may not report `place`. */
  onReport?(): void;
}

export function PlaceDetail({ place, onReport }: PlaceDetailProps): ReactNode {
  const dialNumber = useDial();
  const { phone, verified_at } = place;

  return (
    <>
      <PlaceHeader place={place}>
        {place.status === "verified" && verified_at && (
          <Inline>
            <Icon name="verified" size={18} />
            <AppText variant="label" ink="tint" style={styles.fill}>
              {`인증됨 · ${formatDate(japanDate(verified_at))} 운영진 확인`}
            </AppText>
          </Inline>
        )}
        <Banner
          tone={PLACE_STATUS_BADGES[place.status].tone}
          message={formatStatusMessage(place)}
        />
        <ButtonRow>
          <Button icon="directions" label="길찾기" onPress={() => openDirections(place)} />
          {!!phone && (
            <Button kind="soft" icon="phone" label="전화" onPress={() => dialNumber(phone)} />
          )}
        </ButtonRow>
        <PhotoStrip urls={place.photo_urls} />
      </PlaceHeader>
      <PlaceInfo place={place} />
      {place.category === "hospital" && (
        <RowGroup>
          <LinkRow {...SHORTCUTS.helpCards} />
        </RowGroup>
      )}
      {!!place.description && (
        <Section title="소개">
          <Surface>
            <AppText variant="prose" selectable>
              {place.description}
            </AppText>
          </Surface>
        </Section>
      )}
      <MapCard
        still
        height={MAP_HEIGHT}
        focus={getStreetLevelBox(place)}
        pins={[createPlacePin(place)]}
      />
      {onReport && (
        <RowGroup>
          <Row
            title="신고"
            detail="문을 닫았거나 정보가 틀렸다면 알려 주세요"
            leading={<Icon name="flag" size={22} ink="muted" />}
            onPress={onReport}
          />
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

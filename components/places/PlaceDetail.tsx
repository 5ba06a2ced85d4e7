import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { LinkRow } from "@/components/navigation/LinkRow";
import { PhotoStrip } from "@/components/photos/PhotoStrip";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Icon } from "@/components/ui/Icon";
import { Inline } from "@/components/ui/Inline";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { Surface } from "@/components/ui/Surface";
import { PLACE_STATUS_BADGES } from "@/constants/places";
import { SHORTCUTS } from "@/constants/shortcuts";
import { japanDate } from "@/contract/japanTime";
import type { Place } from "@/contract/places";
import { useAccount } from "@/hooks/account/useAccount";
import { formatDate } from "@/services/ui/format";
import { formatStatusMessage } from "@/services/places/placeFormat";
import { createListingEntry } from "@/services/places/placeEntry";

import { ContactButtons } from "./ContactButtons";
import { LocationCard } from "./LocationCard";
import { PlaceEditCard } from "./PlaceEditCard";
import { PlaceHeader } from "./PlaceHeader";
import { PlaceInfo } from "./PlaceInfo";
import { PlaceOffers } from "./PlaceOffers";

export function PlaceDetail({ place }: { place: Place }): ReactNode {
  const router = useRouter();
  const isOwner = useAccount()?.id === place.owner_id;
  const entry = createListingEntry(place);
  const { phone, verified_at } = place;
  const canResubmit = isOwner && (place.status === "rejected" || place.status === "hidden");

  function openEditor(): void {
    router.navigate({ pathname: "/register-place", params: { id: place.id } });
  }

  return (
    <>
      <PlaceHeader entry={entry}>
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
          action={canResubmit ? { label: "수정하기", onPress: openEditor } : undefined}
        />
        <ContactButtons entry={entry} phone={phone} />
        <PhotoStrip urls={place.photo_urls} />
      </PlaceHeader>
      {place.status === "verified" && place.edit && (
        <PlaceEditCard place={place} edit={place.edit} />
      )}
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
      <PlaceOffers place={place} />
      <LocationCard entry={entry} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

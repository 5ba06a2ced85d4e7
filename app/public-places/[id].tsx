import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { LinkRow } from "@/components/navigation/LinkRow";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { ContactButtons } from "@/components/places/ContactButtons";
import { JapaneseNameCard } from "@/components/places/JapaneseNameCard";
import { LocationCard } from "@/components/places/LocationCard";
import { PlaceActions } from "@/components/places/PlaceActions";
import { PlaceHeader } from "@/components/places/PlaceHeader";
import { PublicPlaceInfo } from "@/components/places/PublicPlaceInfo";
import { AddToPlannerButton } from "@/components/planner/AddToPlannerButton";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SourceNote } from "@/components/ui/SourceNote";
import { SHORTCUTS } from "@/constants/shortcuts";
import { isMedicalPlace } from "@/content/places/publicPlaces";
import { usePublicPlaces } from "@/hooks/places/usePublicPlaces";
import { createPublicEntry } from "@/services/places/placeEntry";

const PHONE_FIRST_MESSAGE =
  "여는 시간과 한국어 지원은 바뀔 수 있어요. 가기 전에 먼저 전화해 보세요.";
const NO_PHONE_MESSAGE = "확인된 전화번호가 없어요. 가기 전에 아래 출처에서 확인해 주세요.";

export default function PublicPlaceScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const place = usePublicPlaces().find((candidate) => candidate.id === id);
  if (!place) return <NotFoundScreen />;

  const { name_ko: name, name_ja, address, position, phone, note } = place;
  const entry = createPublicEntry(place);
  return (
    <Screen
      title="장소"
      actions={<PlaceActions id={id} copy={{ name, name_ja, address, phone, ...position }} />}
      footer={<AddToPlannerButton kind="soft" stop={{ name, memo: address, ...position }} />}
    >
      <ScrollBody>
        <PlaceHeader entry={entry}>
          {!!note && <AppText variant="label">{note}</AppText>}
          <Banner
            tone="warning"
            icon="phone"
            message={phone ? PHONE_FIRST_MESSAGE : NO_PHONE_MESSAGE}
          />
          <ContactButtons entry={entry} phone={phone} />
        </PlaceHeader>
        <PublicPlaceInfo place={place} />
        <JapaneseNameCard name={name_ja} />
        <LocationCard entry={entry} />
        {isMedicalPlace(place) && (
          <RowGroup>
            <LinkRow {...SHORTCUTS.helpCards} />
          </RowGroup>
        )}
        <SourceNote source={place.source} />
      </ScrollBody>
    </Screen>
  );
}

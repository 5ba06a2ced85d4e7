import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { ContactRow } from "@/components/emergency/ContactRow";
import { NearbyFallbackBanner } from "@/components/places/NearbyFallbackBanner";
import { OpeningChips, type OpeningFilter } from "@/components/places/OpeningChips";
import { PlaceEntryRow } from "@/components/places/PlaceEntryRow";
import { Banner } from "@/components/ui/Banner";
import { ChipBar } from "@/components/ui/Chip";
import { ChipSelect } from "@/components/ui/ChipSelect";
import { Footnote } from "@/components/ui/Footnote";
import { GroupedList } from "@/components/ui/GroupedList";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { EmptyState } from "@/components/ui/States";
import { SHORTCUTS } from "@/constants/shortcuts";
import { GAP } from "@/constants/spacing";
import { SUPPORT_CONTACTS, SUPPORT_TOPIC_LABELS } from "@/content/emergency";
import { type Department, DEPARTMENT_NAMES, DEPARTMENTS } from "@/contract/departments";
import { useFeed } from "@/hooks/api/useFeed";
import { useDial } from "@/hooks/emergency/useDial";
import { useLocationFix } from "@/hooks/map/useLocationFix";
import { useHospitals } from "@/hooks/places/useHospitals";
import { applyContactOverrides } from "@/content/contactOverrides";
import { NAMBA_STATION } from "@/services/map/geometry";
import { getPosition, isFixFailure } from "@/services/map/location";
import { getEntryDistance } from "@/services/places/placeEntry";

const DEPARTMENT_LABELS = Object.fromEntries([
  ["all", "전체"],
  ...DEPARTMENTS.map((department) => [department, DEPARTMENT_NAMES[department].ko]),
]) as Record<Department | "all", string>;

/** Unlike Nearby it has no radius, and waits for neither the network nor a location fix. */
export default function HospitalsScreen(): ReactNode {
  const dialNumber = useDial();
  const params = useLocalSearchParams();
  const [department, setDepartment] = useState<Department | "all">(
    DEPARTMENTS.find((id) => id === params.department) ?? "all",
  );
  const [opening, setOpening] = useState<OpeningFilter>({});
  const fix = useLocationFix().data;
  const origin = getPosition(fix) ?? NAMBA_STATION;
  const filters = { ...opening, department: department === "all" ? undefined : department };
  const { entries, hasListingsFailed } = useHospitals(filters, origin);
  const overrides = useFeed("config").value?.emergency_contacts;
  const contacts = applyContactOverrides(SUPPORT_CONTACTS, overrides).filter(
    ({ topic }) => topic === "medical",
  );
  const hotline = contacts.find(({ id }) => id === "visitor_hotline");

  return (
    <Screen title={SHORTCUTS.hospitals.title}>
      <GroupedList
        items={entries}
        header={
          <>
            <Banner
              tone="warning"
              message="진료와 한국어가 되는지 먼저 전화해 보세요. 위급하면 119에 걸어 주세요."
            />
            {hotline && (
              <Banner
                icon="phone"
                message={`한국어로 묻기: ${hotline.label}`}
                action={{ label: "전화 걸기", onPress: () => dialNumber(hotline.number) }}
              />
            )}
            <View style={{ gap: GAP.sm }}>
              <ChipSelect labels={DEPARTMENT_LABELS} value={department} onChange={setDepartment} />
              <ChipBar>
                <OpeningChips value={opening} onChange={setOpening} />
              </ChipBar>
            </View>
            {isFixFailure(fix) && entries.length > 0 && <NearbyFallbackBanner reason={fix} />}
            {hasListingsFailed && <Footnote>지금은 앱에 담긴 공공 정보만 보여 드려요.</Footnote>}
          </>
        }
        renderRow={(entry) => (
          <PlaceEntryRow
            entry={entry}
            date={opening.open_on}
            distanceMetres={fix && getEntryDistance(entry, origin)}
          />
        )}
        empty={
          <EmptyState
            icon="hospital"
            title="조건에 맞는 병원을 찾지 못했어요"
            message="필터를 바꾸거나 아래 전화로 물어보세요"
          />
        }
        footer={
          <View style={{ gap: GAP.sm }}>
            <Footnote>
              진료과나 시간을 밝히지 않은 병원은 필터를 켜면 빠져요. 종합병원은 여기에 없는 과도
              진료할 수 있어요.
            </Footnote>
            <Section title={SUPPORT_TOPIC_LABELS.medical}>
              <RowGroup>
                {contacts.map((contact) => (
                  <ContactRow key={contact.id} contact={contact} />
                ))}
              </RowGroup>
            </Section>
          </View>
        }
      />
    </Screen>
  );
}

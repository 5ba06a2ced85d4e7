import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { CallButton } from "@/components/emergency/CallButton";
import { ContactRow } from "@/components/emergency/ContactRow";
import { DataSimNotice } from "@/components/emergency/DataSimNotice";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { SourceNote } from "@/components/ui/SourceNote";
import { applyContactOverrides } from "@/content/contactOverrides";
import { EMERGENCY_SOURCE, MAIN_CONTACTS, SUPPORT_CONTACTS } from "@/content/emergency";
import { useFeed } from "@/hooks/useFeed";

export default function EmergencyScreen(): ReactNode {
  const router = useRouter();
  const overrides = useFeed("config").value?.emergency_contacts;
  const mainContacts = applyContactOverrides(MAIN_CONTACTS, overrides);
  const supportContacts = applyContactOverrides(SUPPORT_CONTACTS, overrides);
  return (
    <Screen title="긴급 전화">
      <ScrollBody>
        {mainContacts.map((contact) => (
          <CallButton key={contact.id} contact={contact} />
        ))}
        <RowGroup>
          <Row
            title="119에 할 말"
            detail="묻는 순서대로, 한글 발음과 함께"
            leading={<IconTile icon="chat" hue="red" />}
            onPress={() => router.navigate("/help/119")}
          />
          <Row
            title="보여 주는 카드"
            detail="증상과 내 주소를 일본어로 크게"
            leading={<IconTile icon="translate" hue="orange" />}
            onPress={() => router.navigate("/help/cards")}
          />
        </RowGroup>
        <DataSimNotice />
        <Section title="상담과 통역">
          <RowGroup>
            {supportContacts.map((contact) => (
              <ContactRow key={contact.id} contact={contact} />
            ))}
          </RowGroup>
        </Section>
        <Section title="알아 두세요">
          <RowGroup>
            {mainContacts.map(({ id, label, note }) => (
              <Row key={id} title={label} detail={note} />
            ))}
          </RowGroup>
        </Section>
        <SourceNote source={EMERGENCY_SOURCE} />
      </ScrollBody>
    </Screen>
  );
}

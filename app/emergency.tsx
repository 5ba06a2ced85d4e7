import type { ReactNode } from "react";

import { CallButton } from "@/components/emergency/CallButton";
import { ContactRow } from "@/components/emergency/ContactRow";
import { DataSimNotice } from "@/components/emergency/DataSimNotice";
import { ShortcutGroup } from "@/components/navigation/ShortcutGroup";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { SourceNote } from "@/components/ui/SourceNote";
import { EMERGENCY_SOURCE, SUPPORT_TOPIC_LABELS } from "@/content/emergency";
import { useFeed } from "@/hooks/api/useFeed";
import { useCurrentMinute } from "@/hooks/ui/useCurrentMinute";
import { arrangeContacts } from "@/services/emergency/contacts";

export default function EmergencyScreen(): ReactNode {
  const overrides = useFeed("config").value?.emergency_contacts;
  const { mainContacts, supportContacts } = arrangeContacts(overrides, useCurrentMinute());
  return (
    <Screen title="긴급 전화">
      <ScrollBody>
        {mainContacts.map((contact) => (
          <CallButton key={contact.id} contact={contact} />
        ))}
        <ShortcutGroup ids={["callScript", "hospitals", "helpCards", "disaster"]} />
        <DataSimNotice />
        {Object.entries(SUPPORT_TOPIC_LABELS).map(([topic, label]) => (
          <Section key={topic} title={label}>
            <RowGroup>
              {supportContacts
                .filter((contact) => contact.topic === topic)
                .map((contact) => (
                  <ContactRow key={contact.id} contact={contact} />
                ))}
            </RowGroup>
          </Section>
        ))}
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

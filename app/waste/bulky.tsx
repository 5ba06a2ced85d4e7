import type { ReactNode } from "react";

import { ContactRow } from "@/components/emergency/ContactRow";
import { ProcedureSection } from "@/components/guides/ProcedureSection";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { BULKY_BOOKING } from "@/content/waste/streams";
import { openLink } from "@/hooks/navigation/openLink";

export default function BulkyWasteScreen(): ReactNode {
  return (
    <Screen
      title="대형 쓰레기 예약"
      footer={
        <Button
          icon="external"
          label="인터넷으로 예약하기"
          onPress={() => openLink(BULKY_BOOKING.url)}
        />
      }
    >
      <ScrollBody>
        <ProcedureSection title="이렇게 해요" steps={BULKY_BOOKING.steps} />
        <Section title="전화로 예약하기">
          <RowGroup>
            <ContactRow contact={BULKY_BOOKING.contact} />
          </RowGroup>
        </Section>
        <Footnote>수수료와 접수 시간은 예약 사이트에서 다시 확인해 주세요.</Footnote>
      </ScrollBody>
    </Screen>
  );
}

import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { BULKY_BOOKING } from "@/content/waste/streams";
import { useDial } from "@/hooks/emergency/useDial";
import { openLink } from "@/hooks/navigation/openLink";

export default function BulkyWasteScreen(): ReactNode {
  const dialNumber = useDial();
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
        <RowGroup>
          {BULKY_BOOKING.steps.map((step, index) => (
            <Row
              key={step}
              title={step}
              leading={
                <AppText ink="tint" bold>
                  {index + 1}
                </AppText>
              }
            />
          ))}
        </RowGroup>
        <Section title="전화로 예약하기">
          <RowGroup>
            {BULKY_BOOKING.phones.map(({ label, number }) => (
              <Row
                key={number}
                title={label}
                detail={number}
                trailing={
                  <IconButton
                    icon="phone"
                    ground="tintSoft"
                    label={`${number}에 전화하기`}
                    onPress={() => dialNumber(number)}
                  />
                }
              />
            ))}
          </RowGroup>
          <Footnote>
            {BULKY_BOOKING.phoneHours}. 수수료와 접수 시간은 예약 사이트에서 다시 확인해 주세요.
          </Footnote>
        </Section>
      </ScrollBody>
    </Screen>
  );
}

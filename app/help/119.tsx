import { Fragment, type ReactNode } from "react";

import { AddressCard } from "@/components/emergency/AddressCard";
import { CallStep } from "@/components/emergency/CallStep";
import { DataSimNotice } from "@/components/emergency/DataSimNotice";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { HELP_CARDS } from "@/content/learning/helpCards";
import { useDial } from "@/hooks/emergency/useDial";

const SCRIPT = HELP_CARDS.filter(({ group }) => group === "call_119");
/** The caller reads the address after this card, 今から住所を言います。 */
const ADDRESS_CARD_ID = 4;

export default function CallScriptScreen(): ReactNode {
  const dialNumber = useDial();
  return (
    <Screen
      title="119에 할 말"
      footer={
        <Button
          kind="danger"
          icon="phone"
          label="119에 전화 걸기"
          onPress={() => dialNumber("119")}
        />
      }
    >
      <ScrollBody>
        <Footnote>스피커폰을 켜고 이 화면으로 돌아와, 굵은 글씨를 그대로 읽어 주세요.</Footnote>
        {SCRIPT.map((card) => (
          <Fragment key={card.id}>
            <CallStep card={card} />
            {card.id === ADDRESS_CARD_ID && <AddressCard />}
          </Fragment>
        ))}
        <DataSimNotice />
      </ScrollBody>
    </Screen>
  );
}

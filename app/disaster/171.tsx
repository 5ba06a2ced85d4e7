import type { ReactNode } from "react";

import { ProcedureSection } from "@/components/guides/ProcedureSection";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { CreditNote } from "@/components/ui/CreditNote";
import { Footnote } from "@/components/ui/Footnote";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { MESSAGE_DIAL_SECTIONS } from "@/content/disaster/guides";
import { MESSAGE_DIAL_CREDIT } from "@/content/disaster/sources";
import { useDial } from "@/hooks/emergency/useDial";

export default function MessageDialScreen(): ReactNode {
  const dialNumber = useDial();
  return (
    <Screen
      title="재난 음성 사서함 171"
      footer={<Button icon="phone" label="171에 전화 걸기" onPress={() => dialNumber("171")} />}
    >
      <ScrollBody>
        <Banner message="큰 재난으로 전화가 잘 안 될 때 열리는 안부 사서함이에요. 구조 요청은 119에 하세요." />
        {MESSAGE_DIAL_SECTIONS.map((section) => (
          <ProcedureSection key={section.title} {...section} />
        ))}
        <Footnote>
          안내 음성은 일본어예요. 일본 전화번호가 없거나 가족이 한국에 있다면 메신저나 문자로 소식을
          남기세요.
        </Footnote>
        <CreditNote label="출처" {...MESSAGE_DIAL_CREDIT} />
      </ScrollBody>
    </Screen>
  );
}

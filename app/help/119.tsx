import type { ReactNode } from "react";

import { CallStep } from "@/components/emergency/CallStep";
import { DataSimNotice } from "@/components/emergency/DataSimNotice";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { CALL_SCRIPT } from "@/content/learning/callScript";
import { useDial } from "@/hooks/emergency/useDial";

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
        <Banner
          icon="phone"
          message="스피커폰을 켜고 이 화면으로 돌아와, 맞는 답의 굵은 글씨를 읽어 주세요. 상대가 끊을 때까지 전화를 끊지 마세요."
        />
        {CALL_SCRIPT.map((step) => (
          <CallStep key={step.cue} step={step} />
        ))}
        <DataSimNotice />
      </ScrollBody>
    </Screen>
  );
}

import type { ReactNode } from "react";

import { LinkRow } from "@/components/navigation/LinkRow";
import { Banner } from "@/components/ui/Banner";
import { DateField } from "@/components/ui/DateField";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { SHORTCUTS } from "@/constants/shortcuts";
import { useToday } from "@/hooks/ui/useToday";
import { formatCountdown } from "@/services/checklists/checklists";
import type { Deadline } from "@/services/checklists/deadlines";
import { formatClosureNotice } from "@/services/checklists/officeClosure";
import { saveChecklistSettings } from "@/stores/checklists/settings";

import { ReminderSwitchRow } from "./ReminderSwitchRow";

/** `deadline` is undefined until the user has entered the card's expiry. */
export function ResidenceCardSection({ deadline }: { deadline?: Deadline }): ReactNode {
  const today = useToday();
  return (
    <Section title="재류카드" note={deadline && formatCountdown(deadline.remainingDays)}>
      <DateField
        label="만료일"
        hint="카드 앞면에 적힌 날짜예요. 새 카드를 받으면 바꿔 주세요."
        value={deadline?.date ?? null}
        onChange={(date) => saveChecklistSettings({ card_expiry: date })}
        onClear={() => saveChecklistSettings({ card_expiry: null })}
      />
      <Banner
        tone="warning"
        message={deadline && formatClosureNotice(deadline.where, deadline.date, today)}
      />
      <RowGroup>
        {deadline && (
          <ReminderSwitchRow
            title="만료 알림 받기"
            detail="약 3개월 전부터 다섯 번 알려 드려요"
            setting="isCardReminderOn"
          />
        )}
        <LinkRow
          {...SHORTCUTS.guides}
          small
          title="비자 갱신하는 법"
          detail="신청 기간, 준비물, 수수료"
          href="/guides/visa-renewal"
        />
      </RowGroup>
    </Section>
  );
}

import type { ReactNode } from "react";

import { BaseDateButton } from "@/components/checklists/BaseDateButton";
import { DeadlineRow } from "@/components/checklists/DeadlineRow";
import { ReminderSwitchRow } from "@/components/checklists/ReminderSwitchRow";
import { ResidenceCardSection } from "@/components/checklists/ResidenceCardSection";
import { ReminderPermissionBanner } from "@/components/notices/ReminderPermissionBanner";
import { TickFirstSyncBanner } from "@/components/sync/FirstSyncBanner";
import { Inline } from "@/components/ui/Inline";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { SHORTCUTS } from "@/constants/shortcuts";
import { useChecklistSettings } from "@/hooks/checklists/useChecklistSettings";
import { useDeadlines } from "@/hooks/checklists/useDeadlines";
import { REMINDER_HOUR } from "@/services/checklists/deadlineReminders";
import { useDeadlineReminderStore } from "@/stores/checklists/reminders";

function NoDeadlinesRow(): ReactNode {
  const { move_in, departure } = useChecklistSettings();
  if (move_in || departure)
    return <Row ink="muted" title="남은 기한이 없어요" detail="아래에 정한 날짜로 계산했어요" />;
  return (
    <Row
      ink="muted"
      title="입주일이나 출국일을 정해 주세요"
      detail="아직 마치지 않은 신고의 기한이 나와요"
    />
  );
}

export default function DeadlinesScreen(): ReactNode {
  const { stepDeadlines, cardDeadline } = useDeadlines();
  const { isStepReminderOn, isCardReminderOn } = useDeadlineReminderStore();
  return (
    <Screen title={SHORTCUTS.deadlines.title}>
      <ScrollBody>
        <TickFirstSyncBanner />
        {(isStepReminderOn || (isCardReminderOn && cardDeadline)) && <ReminderPermissionBanner />}
        <Section title="법으로 정한 기한">
          <RowGroup>
            <ReminderSwitchRow
              title="기한 알림 받기"
              detail={`일주일 전쯤부터 세 번, 아침 ${REMINDER_HOUR}시에 알려 드려요`}
              setting="isStepReminderOn"
            />
            {stepDeadlines.map((deadline) => (
              <DeadlineRow key={deadline.path} deadline={deadline} />
            ))}
            {stepDeadlines.length === 0 && <NoDeadlinesRow />}
          </RowGroup>
          <Inline spread wrap>
            <BaseDateButton kind="move_in" />
            <BaseDateButton kind="departure" />
          </Inline>
        </Section>
        <ResidenceCardSection deadline={cardDeadline} />
      </ScrollBody>
    </Screen>
  );
}

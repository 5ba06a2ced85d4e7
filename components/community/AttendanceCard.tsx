import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { AddToPlannerButton } from "@/components/planner/AddToPlannerButton";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import { MEETUP_REMINDER_HOURS } from "@/contract/meetups";
import { createMeetupStop } from "@/contract/meetupStops";
import type { Post } from "@/contract/posts";
import { useAttendance } from "@/hooks/community/useAttendance";
import {
  formatAttendeeCount,
  getMeetupDateWindow,
  isMeetupFull,
  isUpcomingMeetup,
} from "@/services/community/meetups";
import { joinDetails } from "@/services/ui/format";

import { AttendeeSheet } from "./AttendeeSheet";

const STATUS_MESSAGES = {
  attending: `참석이 확정됐어요. 바뀐 점이 있을 때와 시작 ${MEETUP_REMINDER_HOURS}시간 전에 알려 드려요.`,
  waiting: "대기 중이에요. 자리가 나면 순서대로 참석이 확정되고 알려 드려요.",
};

interface AttendanceProps {
  meetup: Post;
  isHost: boolean;
}

function AttendanceButtons({ meetup, isHost }: AttendanceProps): ReactNode {
  const { joinMeetup, confirmLeave, isPending } = useAttendance(meetup);
  const { attendance, meet_at } = meetup;
  if (!attendance && !isHost) {
    const label = isMeetupFull(meetup) ? "대기 신청하기" : "참석하기";
    return <Button label={label} busy={isPending} onPress={joinMeetup} />;
  }
  return (
    <>
      {attendance && (
        <AppText variant="label" ink={attendance === "attending" ? "success" : "muted"}>
          {STATUS_MESSAGES[attendance]}
        </AppText>
      )}
      {attendance !== "waiting" && meet_at !== null && (
        <AddToPlannerButton
          kind="soft"
          stop={createMeetupStop(meetup, meet_at)}
          dateWindow={getMeetupDateWindow(meet_at)}
        />
      )}
      {attendance && (
        <Button
          kind="plain"
          small
          label={attendance === "attending" ? "참석 취소" : "대기 취소"}
          busy={isPending}
          style={styles.leaveButton}
          onPress={confirmLeave}
        />
      )}
    </>
  );
}

export function AttendanceCard({ meetup, isHost }: AttendanceProps): ReactNode {
  const [isListOpen, setIsListOpen] = useState(false);
  const { attendance, attendee_count, waiting_count } = meetup;
  return (
    <Surface style={styles.card}>
      <Inline gap={GAP.sm}>
        <Icon name="people" size={20} />
        <AppText bold style={styles.count}>
          {joinDetails(
            `참석 ${formatAttendeeCount(meetup)}`,
            waiting_count > 0 && `대기 ${waiting_count}명`,
          )}
        </AppText>
        {(isHost || attendance) && attendee_count > 0 && (
          <Button
            kind="plain"
            small
            label="명단 보기"
            style={styles.listButton}
            onPress={() => setIsListOpen(true)}
          />
        )}
      </Inline>
      {isUpcomingMeetup(meetup) && <AttendanceButtons meetup={meetup} isHost={isHost} />}
      {isListOpen && <AttendeeSheet postId={meetup.id} onClose={() => setIsListOpen(false)} />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP.md },
  count: { flex: 1 },
  // Negative margins let the touch targets overlap the gaps around them.
  listButton: { marginVertical: -GAP.md },
  leaveButton: { marginVertical: -GAP.sm },
});

import { attendMeetup, leaveMeetup, listMyMeetups } from "@/contract/meetups";
import type { Post } from "@/contract/posts";
import { usePublisherGate } from "@/hooks/moderation/usePublisherGate";
import { usePushPermission } from "@/hooks/notices/usePushPermission";
import { confirm } from "@/stores/ui/dialogs";

import { usePostMutation } from "./usePostMutation";

interface AttendanceActions {
  joinMeetup(): void;
  confirmLeave(): Promise<void>;
  isPending: boolean;
}

/** Nothing is optimistic, because only the server knows whether there is a vacancy. */
export function useAttendance(meetup: Post): AttendanceActions {
  const runAsPublisher = usePublisherGate();
  const { requestPermission } = usePushPermission();
  const refreshes = [listMyMeetups];
  const attendMutation = usePostMutation(attendMeetup, { refreshes, onSuccess: requestPermission });
  const leaveMutation = usePostMutation(leaveMeetup, { refreshes });
  const request = { params: { id: meetup.id } };

  return {
    isPending: attendMutation.isPending || leaveMutation.isPending,
    joinMeetup: () => runAsPublisher(() => attendMutation.mutate(request)),
    async confirmLeave() {
      const isConfirmed = await confirm({
        title: "모임에서 빠질까요?",
        message:
          meetup.waiting_count > 0
            ? "다시 신청하면 대기 명단의 맨 뒤에서 기다려야 해요."
            : "이 모임의 소식과 알림을 더는 받지 않아요.",
        label: "빠지기",
        destructive: true,
      });
      if (isConfirmed) leaveMutation.mutate(request);
    },
  };
}

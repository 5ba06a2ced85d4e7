import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { MembersOnly } from "@/components/account/MembersOnly";
import { NoticeRow } from "@/components/notices/NoticeRow";
import { PermissionBanner } from "@/components/notices/PermissionBanner";
import { IconButton } from "@/components/ui/IconButton";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { EmptyState } from "@/components/ui/States";
import { listNotices, type Notice } from "@/contract/notices";
import { getPushPayload } from "@/contract/push";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useMarkNoticesRead } from "@/hooks/notices/useMarkNoticesRead";
import { useOpenNotice } from "@/hooks/notices/useOpenNotice";
import { useUnreadBadge } from "@/hooks/notices/useUnreadBadge";

function Inbox({ onAddKeyword }: { onAddKeyword(): void }): ReactNode {
  const router = useRouter();
  const notices = useApiPages(listNotices, { query: {} }, { staleTime: 0 });
  const unreadBadge = useUnreadBadge();
  const markReadMutation = useMarkNoticesRead();
  const openNotice = useOpenNotice();

  function handleNoticePress(notice: Notice): void {
    if (notice.post_id || notice.place_id) openNotice(getPushPayload(notice));
    else markReadMutation.mutate({ body: { id: notice.id } });
    if (notice.kind === "moderation_queue")
      router.dismissTo("/my/moderation", { withAnchor: true });
  }

  return (
    <PagedList
      pages={notices}
      header={
        <>
          {!!notices.data?.length && <PermissionBanner />}
          {!!unreadBadge && (
            <Section
              title={`새 알림 ${unreadBadge}`}
              action={{ label: "모두 읽음", onPress: () => markReadMutation.mutate({ body: {} }) }}
            />
          )}
        </>
      }
      renderRow={(notice) => (
        <NoticeRow notice={notice} onPress={() => handleNoticePress(notice)} />
      )}
      empty={
        <EmptyState
          icon="bell"
          title="아직 알림이 없어요"
          message="내 글에 달린 댓글과 키워드에 맞는 새 글을 여기에 모아 드려요"
          action={{ label: "키워드 추가하기", onPress: onAddKeyword }}
        />
      }
    />
  );
}

export default function InboxScreen(): ReactNode {
  const router = useRouter();
  const openKeywords = (): void => router.navigate("/keywords");
  return (
    <Screen
      title="알림함"
      actions={<IconButton icon="bellAdd" label="키워드 알림" onPress={openKeywords} />}
    >
      <MembersOnly reason="로그인하면 댓글과 키워드 알림을 여기에 모아 드려요">
        <Inbox onAddKeyword={openKeywords} />
      </MembersOnly>
    </Screen>
  );
}

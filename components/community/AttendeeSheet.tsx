import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { PendingState } from "@/components/ui/States";
import { listAttendees } from "@/contract/meetups";
import { useApiPages } from "@/hooks/api/useApiPages";

export function AttendeeSheet({ postId, onClose }: { postId: string; onClose(): void }): ReactNode {
  const router = useRouter();
  const pages = useApiPages(listAttendees, { params: { id: postId }, query: {} }, { staleTime: 0 });

  function openProfile(memberId: string): void {
    onClose();
    router.push(`/member/${memberId}`);
  }

  return (
    <Sheet title="참석자" onClose={onClose}>
      {pages.data ? (
        <RowGroup>
          {pages.data.map(({ id, nickname, status }) => (
            <Row
              key={id}
              title={nickname}
              badge={status === "waiting" && <Badge label="대기" tone="warning" />}
              onPress={() => openProfile(id)}
            />
          ))}
        </RowGroup>
      ) : (
        <PendingState query={pages} />
      )}
      {pages.hasNextPage && (
        <Button
          kind="plain"
          label="더 보기"
          busy={pages.isFetchingNextPage}
          onPress={() => void pages.fetchNextPage()}
        />
      )}
      <Footnote>이 명단은 모임장과 참석·대기 중인 회원만 볼 수 있어요.</Footnote>
    </Sheet>
  );
}

import type { ReactNode } from "react";

import { MembersOnly } from "@/components/account/MembersOnly";
import { Button } from "@/components/ui/Button";
import { PagedList } from "@/components/ui/PagedList";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { EmptyState } from "@/components/ui/States";
import { listBlocks } from "@/contract/blocks";
import { japanDate } from "@/contract/japanTime";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useUnblockMember } from "@/hooks/reports/useUnblockMember";
import { formatDate } from "@/services/ui/format";

function BlockedMembers(): ReactNode {
  const pages = useApiPages(listBlocks, { query: {} });
  const unblockMutation = useUnblockMember();
  return (
    <PagedList
      pages={pages}
      empty={
        <EmptyState
          icon="block"
          title="차단한 회원이 없어요"
          message="글이나 댓글의 메뉴에서 작성자를 차단할 수 있어요"
        />
      }
      renderRow={({ id, nickname, created_at }) => (
        <Row
          title={nickname}
          detail={`${formatDate(japanDate(created_at))}에 차단`}
          trailing={
            <Button
              kind="soft"
              small
              label="차단 해제"
              busy={unblockMutation.isPending && unblockMutation.variables.params.id === id}
              onPress={() => unblockMutation.mutate({ params: { id } })}
            />
          }
        />
      )}
    />
  );
}

export default function BlocksScreen(): ReactNode {
  return (
    <Screen title="차단한 회원">
      <MembersOnly reason="로그인하면 차단한 회원을 관리할 수 있어요">
        <BlockedMembers />
      </MembersOnly>
    </Screen>
  );
}

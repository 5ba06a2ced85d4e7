import type { ReactNode } from "react";

import { PagedList } from "@/components/ui/PagedList";
import { Row } from "@/components/ui/Row";
import { EmptyState } from "@/components/ui/States";
import { japanDate } from "@/contract/japanTime";
import { listSuspendedMembers } from "@/contract/moderation";
import { useApiPages } from "@/hooks/api/useApiPages";
import { formatDate } from "@/services/ui/format";

import { SuspensionButton } from "./SuspensionButton";

export function SuspendedMembers(): ReactNode {
  const pages = useApiPages(listSuspendedMembers, { query: {} });
  return (
    <PagedList
      pages={pages}
      empty={
        <EmptyState
          icon="people"
          title="정지된 회원이 없어요"
          message="신고된 내용에서 올린 회원의 이용을 정지할 수 있어요"
        />
      }
      renderRow={(member) => (
        <Row
          title={member.nickname}
          detail={member.suspended_at ? `${formatDate(japanDate(member.suspended_at))}부터` : ""}
          trailing={<SuspensionButton member={member} />}
        />
      )}
    />
  );
}

import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/States";
import { listReportedTargets } from "@/contract/moderation";
import { useApiPages } from "@/hooks/api/useApiPages";

import { TargetList } from "./TargetList";

export function ReportedTargets(): ReactNode {
  const pages = useApiPages(listReportedTargets, { query: {} });
  return (
    <TargetList
      pages={pages}
      empty={
        <EmptyState
          icon="checkCircle"
          title="확인할 신고가 없어요"
          message="새 신고가 들어오면 오래된 것부터 보여 드려요"
        />
      }
    />
  );
}

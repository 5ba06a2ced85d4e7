import type { ReactNode } from "react";

import { LinkRow } from "@/components/navigation/LinkRow";
import { RowGroup } from "@/components/ui/RowGroup";

/** Opens the help card that asks a bystander to make the call. */
export function DataSimNotice(): ReactNode {
  return (
    <RowGroup>
      <LinkRow
        title="대신 걸어 달라고 부탁하기"
        detail="데이터 전용 유심·eSIM은 119와 110에 연결되지 않을 수 있어요"
        icon="people"
        hue="gray"
        href="/show/help_011"
      />
    </RowGroup>
  );
}

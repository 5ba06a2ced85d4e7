import type { ReactNode } from "react";

import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import type { TargetType } from "@/contract/reports";

export function PlaceFeedback({ onSelect }: { onSelect(targetType: TargetType): void }): ReactNode {
  return (
    <RowGroup>
      <Row
        title="정보 수정 제안"
        detail="문을 닫았거나 정보가 틀렸다면 알려 주세요"
        leading={<Icon name="edit" size={22} ink="muted" />}
        onPress={() => onSelect("place_correction")}
      />
      <Row
        title="신고"
        detail="가짜이거나 부적절한 장소라면 알려 주세요"
        leading={<Icon name="flag" size={22} ink="muted" />}
        onPress={() => onSelect("place")}
      />
    </RowGroup>
  );
}

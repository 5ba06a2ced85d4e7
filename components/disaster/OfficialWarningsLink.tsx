import type { ReactNode } from "react";

import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { JMA_KOREAN_URL } from "@/content/disaster/sources";
import { openLink } from "@/hooks/navigation/openLink";

export function OfficialWarningsLink(): ReactNode {
  return (
    <RowGroup>
      <Row
        title="지금 나온 경보 보기"
        detail="마이도는 재난 경보를 보내지 않아요. 일본 기상청의 한국어 페이지에서 확인하세요."
        ink="tint"
        leading={<Icon name="external" size={22} ink="tint" />}
        trailing={null}
        onPress={() => openLink(JMA_KOREAN_URL)}
      />
    </RowGroup>
  );
}

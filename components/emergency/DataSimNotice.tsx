import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";

export function DataSimNotice(): ReactNode {
  return (
    <Banner
      tone="warning"
      message="데이터 전용 유심·eSIM은 119와 110에 연결되지 않을 수 있으니 통신사에 미리 확인해 주세요. 연결되지 않으면 바로 주변 사람에게 걸어 달라고 부탁하세요."
    />
  );
}

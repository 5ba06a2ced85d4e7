import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";

export function DataSimNotice(): ReactNode {
  return (
    <Banner
      tone="warning"
      message="데이터 전용 유심·eSIM으로는 119와 110에 걸 수 없어요. 주변 사람에게 대신 걸어 달라고 부탁해 주세요."
    />
  );
}

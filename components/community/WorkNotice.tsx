import { type ReactNode, useState } from "react";

import { Banner } from "@/components/ui/Banner";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { SourceNote } from "@/components/ui/SourceNote";
import { MINIMUM_WAGE, WORK_LIMITS, WORK_SOURCE } from "@/content/work";
import { startOfDate } from "@/contract/japanTime";
import { formatNumber } from "@/services/ui/format";

const WAGE_TEXT = `오사카부 최저임금은 시급 ${formatNumber(MINIMUM_WAGE.yenPerHour)}엔`;
const EFFECTIVE_DATE_TEXT = startOfDate(MINIMUM_WAGE.since).format("YYYY년 M월 D일부터");

/** A banner with the minimum wage that opens a sheet with the visa limits on work. */
export function WorkNotice(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Banner
        message={`${WAGE_TEXT}이에요`}
        action={{ label: "비자별 제한", onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <Sheet title="일하기 전에 확인하세요" onClose={() => setIsOpen(false)}>
          <RowGroup>
            <Row title={WAGE_TEXT} detail={`${EFFECTIVE_DATE_TEXT}예요. ${MINIMUM_WAGE.note}`} />
          </RowGroup>
          <RowGroup>
            {WORK_LIMITS.map(({ visa, limit }) => (
              <Row key={visa} title={visa} detail={limit} />
            ))}
          </RowGroup>
          <SourceNote source={WORK_SOURCE} />
        </Sheet>
      )}
    </>
  );
}

import type { ReactNode } from "react";

import { Calculator } from "@/components/exchange/Calculator";
import { FeedBody } from "@/components/home/FeedBody";
import { Footnote } from "@/components/ui/Footnote";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { PendingState } from "@/components/ui/States";
import { useFeed } from "@/hooks/api/useFeed";
import { formatRateDate, formatWonPer100Yen } from "@/services/exchange/exchange";
import { formatTime, joinDetails } from "@/services/ui/format";

export default function ExchangeScreen(): ReactNode {
  const { value, query } = useFeed("rate");
  return (
    <Screen title="환율 계산">
      {value ? (
        <FeedBody query={query}>
          <Calculator wonPerYen={value.rate} />
          <RowGroup>
            <Row
              title={`100엔 = ${formatWonPer100Yen(value.rate)}원`}
              detail={joinDetails(formatRateDate(value), `${formatTime(value.fetched_at)} 확인`)}
            />
          </RowGroup>
          <Footnote>
            중앙은행들이 영업일마다 고시하는 환율이에요(Frankfurter 제공). 환전하거나 카드로 낼 때는
            수수료가 붙어 금액이 달라요.
          </Footnote>
        </FeedBody>
      ) : (
        <PendingState query={query} />
      )}
    </Screen>
  );
}

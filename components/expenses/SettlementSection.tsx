import { type ReactNode, useState } from "react";

import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { formatMoney } from "@/contract/costFormat";
import { settleExpenses, type Totals } from "@/contract/settlement";
import { getTravelerName, type Ledger } from "@/services/expenses/ledger";

/** Who owes whom. Renders nothing for a member who travels alone, or while no total is known. */
export function SettlementSection({
  ledger,
  totals,
}: {
  ledger: Ledger;
  totals: Totals;
}): ReactNode {
  const [prefersYen, setPrefersYen] = useState(false);
  const canSwitch = totals.JPY !== null && totals.KRW !== null;
  const currency = totals.KRW === null || (canSwitch && prefersYen) ? "JPY" : "KRW";
  const transfers = settleExpenses(ledger.expenses, currency);
  if (!transfers || (transfers.length === 0 && ledger.travelers.length === 1)) return null;

  const switchAction = {
    label: prefersYen ? "원으로 보기" : "엔으로 보기",
    onPress: () => setPrefersYen(!prefersYen),
  };
  return (
    <Section title="정산" action={canSwitch ? switchAction : undefined}>
      <RowGroup>
        {transfers.length === 0 && <Row title="주고받을 돈이 없어요" />}
        {transfers.map(({ fromId, toId, amount }) => (
          <Row
            key={`${fromId}/${toId}`}
            title={`${getTravelerName(ledger, fromId)} → ${getTravelerName(ledger, toId)}`}
            value={formatMoney(amount, currency)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

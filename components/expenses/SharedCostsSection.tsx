import type { ReactNode } from "react";

import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { formatExpenseDay, formatMoney } from "@/contract/costFormat";
import type { SharedCosts } from "@/contract/planShares";
import { joinDetails } from "@/services/ui/format";

import { TotalCard } from "./TotalCard";

export function SharedCostsSection({
  costs,
  isTrip,
}: {
  costs: SharedCosts;
  isTrip: boolean;
}): ReactNode {
  return (
    <Section title="경비" note="경비는 복사되지 않아요">
      <TotalCard totals={costs.totals} />
      {costs.transfers.length > 0 && (
        <RowGroup>
          {costs.transfers.map(({ from_name, to_name, amount, currency }, index) => (
            <Row
              key={index}
              title={`${from_name} → ${to_name}`}
              detail="정산할 돈"
              value={formatMoney(amount, currency)}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        {costs.expenses.map(({ title, amount, currency, day_index, payer_name }, index) => (
          <Row
            key={index}
            title={title}
            detail={joinDetails(isTrip && formatExpenseDay(day_index), `${payer_name} 결제`)}
            value={formatMoney(amount, currency)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

import type { ReactNode } from "react";

import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { SwipeToDelete } from "@/components/ui/SwipeToDelete";
import { formatMoney, formatTotals } from "@/contract/costFormat";
import { japanDate } from "@/contract/japanTime";
import { getTotals } from "@/contract/settlement";
import { confirmAndDeleteExpense } from "@/hooks/expenses/confirmAndDeleteExpense";
import { describeRateDate } from "@/services/expenses/expenseRate";
import { describeSplit, type Ledger, type SavedExpense } from "@/services/expenses/ledger";
import { joinDetails } from "@/services/ui/format";

interface ExpenseDaySectionProps {
  title: string;
  ledger: Ledger;
  expenses: SavedExpense[];
  onEdit(expense: SavedExpense): void;
}

export function ExpenseDaySection({
  title,
  ledger,
  expenses,
  onEdit,
}: ExpenseDaySectionProps): ReactNode {
  return (
    <Section title={title} note={formatTotals(getTotals(expenses))}>
      <RowGroup>
        {expenses.map((expense) => (
          <SwipeToDelete key={expense.id} onDelete={() => confirmAndDeleteExpense(expense)}>
            <Row
              title={expense.title}
              detail={joinDetails(
                describeSplit(ledger, expense),
                describeRateDate(expense, japanDate(expense.created_at)),
              )}
              value={formatMoney(expense.amount, expense.currency)}
              onPress={() => onEdit(expense)}
            />
          </SwipeToDelete>
        ))}
      </RowGroup>
    </Section>
  );
}

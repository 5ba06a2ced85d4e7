import type { ReactNode } from "react";

import { ConflictBanner } from "@/components/planner/ConflictBanner";
import { Footnote } from "@/components/ui/Footnote";
import { GroupedList } from "@/components/ui/GroupedList";
import { EmptyState } from "@/components/ui/States";
import { formatExpenseDay } from "@/contract/costFormat";
import { getTotals } from "@/contract/settlement";
import {
  describeExpense,
  groupByDay,
  type Ledger,
  type SavedExpense,
  type Traveler,
} from "@/services/expenses/ledger";
import { editExpense } from "@/stores/expenses/expenses";
import { saveRecord } from "@/stores/sync/records";

import { ExpenseDaySection } from "./ExpenseDaySection";
import { SettlementSection } from "./SettlementSection";
import { TotalCard } from "./TotalCard";
import { TravelerChips } from "./TravelerChips";

interface ExpenseListProps {
  ledger: Ledger;
  isTrip: boolean;
  onEditExpense(expense: SavedExpense): void;
  /** Without `traveler`, the form adds one. */
  onOpenTravelerForm(traveler?: Traveler): void;
}

/** The expenses by day, below their total, the travelers and the settlement. */
export function ExpenseList({
  ledger,
  isTrip,
  onEditExpense,
  onOpenTravelerForm,
}: ExpenseListProps): ReactNode {
  const totals = getTotals(ledger.expenses);
  const hasExpenses = ledger.expenses.length > 0;
  const conflictedExpense = ledger.expenses.find(({ conflict_copy }) => conflict_copy);
  const conflictedTraveler = ledger.travelers.find(({ conflict_copy }) => conflict_copy);
  return (
    <GroupedList
      separate
      items={groupByDay(ledger.expenses)}
      header={
        <>
          {conflictedExpense && (
            <ConflictBanner
              title={conflictedExpense.title}
              record={conflictedExpense}
              formatVersion={(version) => describeExpense(ledger, version, isTrip)}
              onResolve={(changes) => editExpense(conflictedExpense, changes)}
            />
          )}
          {conflictedTraveler && (
            <ConflictBanner
              title={conflictedTraveler.name}
              record={conflictedTraveler}
              formatVersion={({ name }) => name}
              onResolve={(changes) => saveRecord("travelers", conflictedTraveler.id, changes)}
            />
          )}
          {hasExpenses && <TotalCard totals={totals} />}
          <TravelerChips travelers={ledger.travelers} onOpenForm={onOpenTravelerForm} />
          {hasExpenses && <SettlementSection ledger={ledger} totals={totals} />}
        </>
      }
      renderRow={({ dayIndex, expenses }) => (
        <ExpenseDaySection
          title={isTrip ? formatExpenseDay(dayIndex) : "내역"}
          ledger={ledger}
          expenses={expenses}
          onEdit={onEditExpense}
        />
      )}
      empty={
        <EmptyState
          icon="yen"
          title="아직 적은 경비가 없어요"
          message="엔이나 원으로 적으면 합계와 일행끼리 주고받을 돈을 계산해 드려요"
        />
      }
      footer={
        hasExpenses && (
          <Footnote>
            적은 날이나 그와 가까운 날의 환율로 계산해요. 카드 청구액과는 다를 수 있어요.
          </Footnote>
        )
      }
    />
  );
}

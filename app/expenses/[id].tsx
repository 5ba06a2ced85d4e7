import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";

import { ExpenseDaySection } from "@/components/expenses/ExpenseDaySection";
import { ExpenseSheet } from "@/components/expenses/ExpenseSheet";
import { SettlementSection } from "@/components/expenses/SettlementSection";
import { TotalCard } from "@/components/expenses/TotalCard";
import { TravelerChips } from "@/components/expenses/TravelerChips";
import { ConflictBanner } from "@/components/planner/ConflictBanner";
import { MissingPlanScreen } from "@/components/planner/MissingPlanScreen";
import { Button } from "@/components/ui/Button";
import { Footnote } from "@/components/ui/Footnote";
import { GroupedList } from "@/components/ui/GroupedList";
import { Screen } from "@/components/ui/Screen";
import { EmptyState } from "@/components/ui/States";
import { formatExpenseDay } from "@/contract/costFormat";
import type { JapanDate } from "@/contract/japanTime";
import { getTotals } from "@/contract/settlement";
import { useFeed } from "@/hooks/api/useFeed";
import { useLedger } from "@/hooks/expenses/useLedger";
import { usePlan } from "@/hooks/planner/usePlans";
import { useTrip } from "@/hooks/trips/useTrips";
import { useToday } from "@/hooks/ui/useToday";
import { createExpenseRate } from "@/services/expenses/expenseRate";
import { describeExpense, groupByDay, type SavedExpense } from "@/services/expenses/ledger";
import { listTripDays, type SavedTrip } from "@/services/trips/tripDays";
import { editExpense, updateExpenseRates } from "@/stores/expenses/expenses";

/** The day that the screen was opened from, else today, else the time before the trip. */
function getDefaultDayIndex(
  trip: SavedTrip,
  dayParam: string | undefined,
  today: JapanDate,
): number | null {
  const days = listTripDays(trip);
  const day =
    days.find(({ dayIndex }) => String(dayIndex) === dayParam) ??
    days.find(({ header }) => header.date === today);
  return day?.dayIndex ?? null;
}

/** The costs of the trip or plan `id`. */
export default function ExpensesScreen(): ReactNode {
  const { id, day } = useLocalSearchParams<{ id: string; day?: string }>();
  const trip = useTrip(id);
  const plan = usePlan(id);
  const ledger = useLedger(id);
  const today = useToday();
  const rate = useFeed("rate").value;
  const [sheet, setSheet] = useState<{ expense?: SavedExpense }>();
  const totals = getTotals(ledger.expenses);
  const hasExpenses = ledger.expenses.length > 0;
  const conflictedExpense = ledger.expenses.find(({ conflict_copy }) => conflict_copy);

  useEffect(() => {
    if (rate) updateExpenseRates(ledger.expenses, rate);
  }, [ledger.expenses, rate]);

  if (!trip && !plan) return <MissingPlanScreen />;
  return (
    <Screen
      title="경비"
      footer={<Button icon="add" label="경비 추가" onPress={() => setSheet({})} />}
    >
      <GroupedList
        separate
        items={groupByDay(ledger.expenses)}
        header={
          <>
            {conflictedExpense && (
              <ConflictBanner
                record={conflictedExpense}
                formatVersion={(version) => describeExpense(ledger, version, !!trip)}
                onResolve={(changes) => editExpense(conflictedExpense, changes)}
              />
            )}
            {hasExpenses && <TotalCard totals={totals} />}
            <TravelerChips ledger={ledger} />
            {hasExpenses && <SettlementSection ledger={ledger} totals={totals} />}
          </>
        }
        renderRow={({ dayIndex, expenses }) => (
          <ExpenseDaySection
            title={trip ? formatExpenseDay(dayIndex) : "내역"}
            ledger={ledger}
            expenses={expenses}
            onEdit={(expense) => setSheet({ expense })}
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
              경비마다 적은 날의 환율로 계산해요. 그날 환율을 받지 못했다면 받은 것 중 가까운 날의
              환율을 쓰고 날짜를 적어 둬요. 카드 청구액과는 다를 수 있어요.
            </Footnote>
          )
        }
      />
      {sheet && (
        <ExpenseSheet
          ledger={ledger}
          expense={sheet.expense}
          dayCount={trip?.day_count}
          defaultDayIndex={trip ? getDefaultDayIndex(trip, day, today) : 0}
          currentRate={createExpenseRate(rate)}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}

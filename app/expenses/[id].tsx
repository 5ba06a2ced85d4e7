import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";

import { ExpenseList } from "@/components/expenses/ExpenseList";
import { ExpenseSheet } from "@/components/expenses/ExpenseSheet";
import { TravelerSheet } from "@/components/expenses/TravelerSheet";
import { MissingPlanScreen } from "@/components/planner/MissingPlanScreen";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import type { JapanDate } from "@/contract/japanTime";
import { useFeed } from "@/hooks/api/useFeed";
import { useLedger } from "@/hooks/expenses/useLedger";
import { restorePlanIfDeleted } from "@/hooks/planner/planActions";
import { usePlan } from "@/hooks/planner/usePlans";
import { restoreTripIfDeleted } from "@/hooks/trips/tripActions";
import { useTrip } from "@/hooks/trips/useTrips";
import { useLastDefined } from "@/hooks/ui/useLastDefined";
import { useToday } from "@/hooks/ui/useToday";
import { createExpenseRate } from "@/services/expenses/expenseRate";
import type { SavedExpense, Traveler } from "@/services/expenses/ledger";
import { listTripDays, type SavedTrip } from "@/services/trips/tripDays";
import { saveTraveler, updateExpenseRates } from "@/stores/expenses/expenses";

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
  // A form stays open, with its input, when a sync deletes the trip or plan.
  const lastTrip = useLastDefined(trip);
  const lastPlan = useLastDefined(plan);
  const ledger = useLedger(id);
  const today = useToday();
  const rate = useFeed("rate").value;
  const [expenseForm, setExpenseForm] = useState<{
    expense?: SavedExpense;
    travelers: Traveler[];
  }>();
  const [travelerForm, setTravelerForm] = useState<{ traveler?: Traveler }>();

  useEffect(() => {
    if (rate) updateExpenseRates(ledger.expenses, rate);
  }, [ledger.expenses, rate]);

  function openExpenseForm(expense?: SavedExpense): void {
    setExpenseForm({ expense, travelers: ledger.travelers });
  }

  function restoreParentIfDeleted(): void {
    if (trip || plan) return;
    for (const traveler of expenseForm?.travelers ?? [])
      saveTraveler(id, traveler.name, traveler.id);
    if (lastTrip) restoreTripIfDeleted(lastTrip);
    if (lastPlan) restorePlanIfDeleted(lastPlan);
  }

  return (
    <>
      {trip || plan ? (
        <Screen
          title="경비"
          footer={<Button icon="add" label="경비 추가" onPress={() => openExpenseForm()} />}
        >
          <ExpenseList
            ledger={ledger}
            isTrip={!!trip}
            onEditExpense={openExpenseForm}
            onOpenTravelerForm={(traveler) => setTravelerForm({ traveler })}
          />
        </Screen>
      ) : (
        <MissingPlanScreen />
      )}
      {expenseForm && (
        <ExpenseSheet
          ledger={ledger}
          expense={expenseForm.expense}
          dayCount={lastTrip?.day_count}
          defaultDayIndex={lastTrip ? getDefaultDayIndex(lastTrip, day, today) : 0}
          currentRate={createExpenseRate(rate)}
          onSaved={restoreParentIfDeleted}
          onClose={() => setExpenseForm(undefined)}
        />
      )}
      {travelerForm && (
        <TravelerSheet
          ledger={ledger}
          traveler={travelerForm.traveler}
          onSaved={restoreParentIfDeleted}
          onClose={() => setTravelerForm(undefined)}
        />
      )}
    </>
  );
}

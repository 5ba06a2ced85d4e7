import fc from "fast-check";

import { convertAmount } from "@/contract/rate";
import { getTotals, settleExpenses, splitAmount } from "@/contract/settlement";

const TRAVELER_IDS = ["a", "b", "c", "d", "e"];
const OPTIONS = { seed: 20270109, numRuns: 300 };

const currencyArbitrary = fc.constantFrom("JPY", "KRW");
const expenseArbitrary = fc.record({
  amount: fc.integer({ min: 1, max: 100_000_000 }),
  currency: currencyArbitrary,
  won_per_yen: fc.integer({ min: 50_000, max: 150_000 }).map((rate) => rate / 10_000),
  payer_id: fc.constantFrom(...TRAVELER_IDS),
  participant_ids: fc.shuffledSubarray(TRAVELER_IDS, { minLength: 1 }),
});

const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);
const createExpense = (fields) => ({
  currency: "JPY",
  won_per_yen: 9,
  payer_id: "a",
  participant_ids: ["a", "b"],
  ...fields,
});

test("shares add up to the amount and differ by at most 1", () => {
  fc.assert(
    fc.property(expenseArbitrary, (expense) => {
      const shares = [...splitAmount(expense.amount, expense).values()];
      expect(sum(shares)).toBe(expense.amount);
      expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
    }),
    OPTIONS,
  );
});

test("after the transfers, each traveler has paid exactly their shares", () => {
  fc.assert(
    fc.property(fc.array(expenseArbitrary), currencyArbitrary, (expenses, target) => {
      const convert = ({ amount, currency, won_per_yen }) =>
        currency === target ? amount : convertAmount(amount, currency, won_per_yen);
      const transfers = settleExpenses(expenses, target);
      for (const id of TRAVELER_IDS) {
        const paid = sum(expenses.filter(({ payer_id }) => payer_id === id).map(convert));
        const sent = sum(transfers.map(({ fromId, amount }) => (fromId === id ? amount : 0)));
        const received = sum(transfers.map(({ toId, amount }) => (toId === id ? amount : 0)));
        const shares = expenses.map(
          (expense) => splitAmount(convert(expense), expense).get(id) ?? 0,
        );
        expect(paid + sent - received).toBe(sum(shares));
      }
      expect(transfers.length).toBeLessThan(TRAVELER_IDS.length);
    }),
    OPTIONS,
  );
});

test("the transfers do not depend on the order of the expenses", () => {
  fc.assert(
    fc.property(fc.array(expenseArbitrary), (expenses) => {
      expect(settleExpenses(expenses.toReversed(), "KRW")).toEqual(settleExpenses(expenses, "KRW"));
    }),
    OPTIONS,
  );
});

test("each expense converts at its own rate", () => {
  const expenses = [
    createExpense({ amount: 1000, won_per_yen: 9 }),
    createExpense({ amount: 1000, won_per_yen: 10 }),
    createExpense({ amount: 9500, currency: "KRW", won_per_yen: 9.5 }),
  ];
  expect(getTotals(expenses)).toEqual({ JPY: 3000, KRW: 28_500 });
});

test("an expense without a rate has a total only in its own currency", () => {
  const expenses = [createExpense({ amount: 1000, won_per_yen: null })];
  expect(getTotals(expenses)).toEqual({ JPY: 1000, KRW: null });
});

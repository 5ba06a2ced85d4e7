import fc from "fast-check";

import { convertAmount } from "@/contract/rate";
import {
  formatRateDate,
  formatWonPer100Yen,
  groupDigits,
  parseAmount,
} from "@/services/exchange/exchange";

test.each([
  ["１０，０００", "JPY", 92_900],
  ["50", "JPY", 465],
  ["92,900", "KRW", 10_000],
  ["92,900원", "KRW", 10_000],
  ["1,000,000,000", "JPY", 9_290_000_000],
  ["", "JPY", 0],
])("at rate 9.29, %j %s converts to %i", (text, source, expected) => {
  expect(convertAmount(parseAmount(text, source).amount, source, 9.29)).toBe(expected);
});

test("won to yen rounds an exact half up", () => {
  expect(convertAmount(33, "KRW", 4.4)).toBe(8);
});

test("yen to won equals integer half-up rounding for any four-decimal rate", () => {
  const amounts = fc.integer({ min: 0, max: 1_000_000_000 });
  const scaledRates = fc.integer({ min: 50_000, max: 200_000 });
  fc.assert(
    fc.property(amounts, scaledRates, (amount, scaledRate) => {
      const expected = Math.floor((amount * scaledRate + 5000) / 10_000);
      expect(convertAmount(amount, "JPY", scaledRate / 10_000)).toBe(expected);
    }),
    { seed: 6 },
  );
});

test.each(["1000000001", "9".repeat(30)])("%s is over the cap", (text) => {
  expect(parseAmount(text, "JPY")).toEqual({ amount: null, error: "10억까지 계산할 수 있어요" });
});

test.each(["1.5", "-100", "1e3", "만만"])("%s is not an amount", (text) => {
  expect(parseAmount(text, "JPY")).toEqual({
    amount: null,
    error: "15000, 1만 5천처럼 입력해 주세요",
  });
});

test.each([
  ["92,900원", "JPY"],
  ["¥10,000", "KRW"],
])("%s is not an amount of %s", (text, source) => {
  expect(parseAmount(text, source).amount).toBeNull();
});

test.each([
  ["1,0000", "10,000"],
  ["10,00", "1,000"],
  ["１０，０００", "10,000"],
  ["1.5", "1.5"],
])("groupDigits turns %s into %s", (text, expected) => {
  expect(groupDigits(text)).toBe(expected);
});

test.each([
  [9.2417, "924.17"],
  [10.5, "1,050.00"],
])("rate %d is shown as %s won per 100 yen", (rate, expected) => {
  expect(formatWonPer100Yen(rate)).toBe(expected);
});

test("a rate is dated by its publication, not by its request", () => {
  const rate = { rate: 9.29, date: "2026-12-30", fetched_at: "2027-01-09T13:08:00+09:00" };
  expect(formatRateDate(rate, Date.parse(rate.fetched_at))).toBe("2026년 12월 30일 기준");
});

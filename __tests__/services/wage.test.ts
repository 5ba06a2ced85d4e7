import { MINIMUM_WAGE } from "@/content/work";
import { getWageWarning, parseHourlyWage } from "@/services/community/wage";

test.each([
  ["시급 1000엔", 1000],
  ["시급:１，０００円", 1000],
  ["時給￥1,100〜", 1100],
  ["시급은 천엔이에요", 1000],
  ["시급 1천2백엔", 1200],
  ["시간당 1150", 1150],
  ["1,200엔/시간", 1200],
  ["1100円/h", 1100],
  ["1100엔 (시급)", 1100],
  ["1000엔", 1000],
  ["시급 1,100~1,400엔", 1100],
  ["평일 시급 1,200엔, 주말 시급 1,400엔", 1200],
  ["시급 1,300엔 (수습 기간 1,100엔)", 1100],
  ["시급 1,300엔, 교통비 800엔", 1300],
  ["시급 1300엔, 주말 시급 100엔 추가", 1300],
  ["시급 1만엔", 10_000],
  ["시급 10,030원", null],
  ["시급 협의, 교통비 1000엔", null],
  ["일급 18,000엔", null],
  ["월급 25만 엔부터", null],
  ["건당 800엔", null],
])("%s states the hourly wage %p", (wageText, expected) => {
  expect(parseHourlyWage(wageText)).toBe(expected);
});

test("one yen below the minimum gives a warning", () => {
  expect(getWageWarning(`시급 ${MINIMUM_WAGE.yenPerHour - 1}엔`)).toContain("최저임금");
});

test("the minimum itself gives no warning", () => {
  expect(getWageWarning(`시급 ${MINIMUM_WAGE.yenPerHour}엔`)).toBeUndefined();
});

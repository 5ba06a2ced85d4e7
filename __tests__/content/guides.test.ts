import { GUIDES } from "@/content/guides/guides";
import { SOURCES } from "@/content/guides/sources";
import { HELP_CARDS } from "@/content/learning/helpCards";
import { SENTENCES } from "@/content/learning/sentences";
import { findSight } from "@/content/sights/sights";
import { createSearchIndex } from "@/services/search/localSearch";
import { formatSourceDate } from "@/services/ui/sourceDate";

const getUtterances = ({ helpCardIds = [], sentenceIds }) => [
  ...helpCardIds.map((id) => HELP_CARDS.find((card) => card.id === id)),
  ...sentenceIds.map((id) => SENTENCES.find((sentence) => sentence.id === id)),
];
const listIds = (guides) => guides.map(({ id }) => id);

test("guide ids are unique", () => {
  expect(new Set(listIds(GUIDES)).size).toBe(GUIDES.length);
});

test.each(["steps", "aliases", "sources"])("every guide has `%s`", (field) => {
  expect(listIds(GUIDES.filter((guide) => guide[field].length === 0))).toEqual([]);
});

test("every guide has something to say in Japanese", () => {
  expect(listIds(GUIDES.filter((guide) => getUtterances(guide).length === 0))).toEqual([]);
});

test("every sentence and help card of a guide exists", () => {
  expect(listIds(GUIDES.filter((guide) => getUtterances(guide).includes(undefined)))).toEqual([]);
});

test("every sight of a guide exists", () => {
  const places = GUIDES.flatMap((guide) => guide.places);
  expect(places.filter(({ sightId }) => sightId && !findSight(sightId))).toEqual([]);
});

test("every source is cited by a guide", () => {
  const citedSources = new Set(GUIDES.flatMap(({ sources }) => sources));
  expect(Object.values(SOURCES).filter((source) => !citedSources.has(source))).toEqual([]);
});

test.each([
  [{ asOf: "2024-03-01" }, "2024년 3월 1일 기준"],
  [{ readOn: "2027-01-09" }, "작성일 미상, 2027년 1월 9일 열람"],
])("the date of a source with %j reads %s", (source, expected) => {
  expect(formatSourceDate(source)).toBe(expected);
});

test("no guide defers its answer with 확인해 주세요", () => {
  expect(
    listIds(GUIDES.filter((guide) => JSON.stringify(guide).includes("확인해 주세요"))),
  ).toEqual([]);
});

test.each([
  ["lost-passport", "パスポート"],
  ["lost-residence-card", "在留カード"],
  ["unpaid-wages", "未払い"],
  ["childbirth", "出生届"],
  ["tax-free", "消費税"],
  ["luggage", "コインロッカー"],
])("the Japanese of %s mentions %s", (id, expected) => {
  const utterances = getUtterances(GUIDES.find((guide) => guide.id === id));
  expect(utterances.map(({ ja }) => ja).join()).toContain(expected);
});

describe("searching titles and aliases", () => {
  const index = createSearchIndex(GUIDES, ({ title, aliases }) => ({ names: [title], aliases }));

  test.each([
    ["여권분실", "lost-passport"],
    ["월세", "renting"],
    ["유심", "phone"],
    ["알바", "part-time-work"],
    ["임금체불", "unpaid-wages"],
    ["비자 연장", "visa-renewal"],
    ["부재표", "redelivery"],
    ["라피트", "airport-to-city"],
    ["주유패스", "passes"],
    ["텍스프리", "tax-free"],
  ])("%s ranks %s first", (query, expected) => {
    expect(index.search(query)[0].item.id).toBe(expected);
  });
});

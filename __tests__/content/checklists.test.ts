import { listDeadlineSteps } from "@/content/checklists/deadlines";
import { CHECKLIST_STEPS, CHECKLISTS } from "@/content/checklists/lists";
import { STAGE } from "@/content/checklists/step";
import { GUIDES } from "@/content/guides/guides";
import { SENTENCES } from "@/content/learning/sentences";

const dueDays = (steps, legal) =>
  Object.fromEntries(
    steps.filter(({ due }) => due?.legal === legal).map(({ id, due }) => [id, due.days]),
  );

test("an id names one step across all lists", () => {
  expect(new Set(CHECKLIST_STEPS.map(({ id }) => id)).size).toBe(CHECKLIST_STEPS.length);
});

test.each(Object.keys(CHECKLISTS))("%s has each step once, in the order of the stages", (id) => {
  const { steps } = CHECKLISTS[id];
  const stages = steps.map(({ stage }) => Object.values(STAGE).indexOf(stage));
  expect(stages).toEqual([...stages].sort((a, b) => a - b));
  expect(new Set(steps).size).toBe(steps.length);
});

test.each([
  ["student", { "national-pension": 14 }],
  ["working_holiday", { "national-pension": 14 }],
  ["expat", {}],
])("%s has 15 steps or more, and only legal deadlines", (id, pensionDeadline) => {
  const { steps } = CHECKLISTS[id];
  expect(steps.length).toBeGreaterThanOrEqual(15);
  expect(dueDays(steps, true)).toEqual({
    "moving-in": 14,
    "health-insurance": 14,
    "overseas-registration": 90,
    ...pensionDeadline,
  });
  expect(dueDays(steps, false)).toEqual({});
});

test("leaving tells legal deadlines from advice, which all falls before departure", () => {
  const { steps } = CHECKLISTS.leaving;
  expect(dueDays(steps, true)).toEqual({
    "leaving-moving-out": 0,
    "leaving-residence-card": 0,
    "leaving-return-report": 90,
    "leaving-pension-refund": 730,
  });
  expect(Math.max(...Object.values(dueDays(steps, false)))).toBe(-1);
});

const sentencesOf = ({ sentenceIds = [] }) =>
  sentenceIds.map((id) => SENTENCES.find((sentence) => sentence.id === id));

test("every step at a Japanese office has sentences, and every sentence exists", () => {
  const atOffices = CHECKLIST_STEPS.filter(({ where }) =>
    ["ward_office", "immigration"].includes(where),
  );
  expect(atOffices.filter((step) => sentencesOf(step).length === 0)).toEqual([]);
  expect(CHECKLIST_STEPS.flatMap(sentencesOf)).not.toContain(undefined);
});

test.each([
  ["moving-in", "転入"],
  ["health-insurance", "国民健康保険"],
  ["bank-account", "口座"],
  ["visa-renewal", "更新"],
  ["leaving-moving-out", "転出"],
])("the first sentence of %s asks for %s", (id, subject) => {
  expect(sentencesOf(CHECKLIST_STEPS.find((step) => step.id === id))[0].ja).toContain(subject);
});

test.each(["resident", "traveler"])("%s has no base date, and no step that needs one", (id) => {
  expect(CHECKLISTS[id].countsFrom).toBeUndefined();
  expect(CHECKLISTS[id].steps.filter(({ due }) => due)).toEqual([]);
});

test.each([
  ["moving-in", "moving-in"],
  ["national-pension", "pension"],
  ["expat-driving-licence", "driving-licence"],
  ["leaving-pension-refund", "pension-refund"],
  ["travel-tax-refund", "tax-free"],
])("the step %s has the text of the guide %s", (stepId, guideId) => {
  const { answer, bring } = GUIDES.find(({ id }) => id === guideId);
  expect(CHECKLIST_STEPS.find(({ id }) => id === stepId)).toMatchObject({ detail: answer, bring });
});

test("no step defers its answer with 확인해 주세요", () => {
  expect(CHECKLIST_STEPS.filter(({ detail }) => detail.includes("확인해 주세요"))).toEqual([]);
});

test.each(["student", "working_holiday", "expat"])(
  "the deadline steps of %s are its legal steps and those of leaving",
  (listId) => {
    const steps = [...CHECKLISTS[listId].steps, ...CHECKLISTS.leaving.steps];
    expect(dueDays(listDeadlineSteps(listId), true)).toEqual(dueDays(steps, true));
  },
);

test.each(Object.keys(CHECKLISTS))("every due date of %s counts from the list's date", (id) => {
  const { steps, countsFrom } = CHECKLISTS[id];
  expect(steps.filter(({ due }) => due && due.from !== countsFrom)).toEqual([]);
});

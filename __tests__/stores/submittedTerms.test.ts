import {
  addSubmittedTerm,
  useSubmittedTermStore,
  wasSubmittedToday,
} from "@/stores/search/submittedTerms";

beforeEach(async () => {
  await useSubmittedTermStore.load(jest.fn());
  addSubmittedTerm("난바 맛집");
});

test("another spelling of today's term counts as submitted", () => {
  expect(wasSubmittedToday("난바맛집")).toBe(true);
});

test("a term of an earlier day does not count as submitted", () => {
  useSubmittedTermStore.setState({ date: "2025-01-01" });
  expect(wasSubmittedToday("난바 맛집")).toBe(false);
});

import { DEPARTMENT_NAMES, DEPARTMENTS, departmentsField } from "@/contract/departments";

test("departments are deduplicated and sorted", () => {
  expect(departmentsField.parse(["dentistry", "internal", "dentistry"])).toEqual([
    "internal",
    "dentistry",
  ]);
});

test("an unknown department is rejected", () => {
  expect(departmentsField.safeParse(["astrology"]).success).toBe(false);
});

test("Korean department names are unique", () => {
  expect(new Set(DEPARTMENTS.map((id) => DEPARTMENT_NAMES[id].ko)).size).toBe(DEPARTMENTS.length);
});

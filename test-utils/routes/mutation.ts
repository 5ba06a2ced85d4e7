import fc from "fast-check";

const TEXTS = [
  "",
  " ",
  "\0",
  "가\0나",
  "\ud800",
  "가\udfff나",
  "\u200b\u3164",
  "\u202e가나",
  "가\r\n나",
  "ㅋㅠ",
  "ﷺ".repeat(20),
  "İß",
  "👨‍👩‍👧‍👦".repeat(16),
  `가${"\u0301".repeat(5000)}`,
  "가".repeat(6000),
  "%_\\",
  "';--",
  "$1 $& {a,b}",
  "(.*[",
  "<b>",
  "../..",
  "__proto__",
  "constructor",
];
const NUMBERS = [
  0,
  -1,
  0.5,
  2 ** 15,
  2 ** 31 - 1,
  2 ** 31,
  10 ** 15 - 1,
  2 ** 53 - 1,
  2 ** 63,
  1e308,
  5e-324,
];
const IDS = [
  "00000000-0000-0000-0000-000000000000",
  "3F2504E0-4F89-41D3-9A0C-0305E82C3301",
  "3f2504e0",
];
const DATES = [
  "2027-02-30",
  "0000-01-01",
  "2199-12-31",
  "1970-01-01T00:00:00+23:59",
  "2199-12-31T23:59:59.999999999-23:59",
  "2027-01-01T24:00:60Z",
  "+275760-09-13T00:00:00Z",
];
const OTHER_TYPES = [undefined, null, true, [], [null], [[]], ["a", "a"], {}, { length: 1e9 }];

export const unusualValue = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...TEXTS) },
  { weight: 3, arbitrary: fc.constantFrom(...NUMBERS, ...NUMBERS.map(String), "NaN", "１２") },
  { weight: 2, arbitrary: fc.constantFrom(...IDS, ...DATES) },
  fc.constantFrom(...OTHER_TYPES),
  fc.string({ unit: "binary" }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Returns the key path of every value nested in `value`, including objects and arrays. */
export function listPaths(value: unknown): string[][] {
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

/** Returns a copy of `target` with `replacement` at the key path `[key, ...rest]`. */
function replaceAtPath(target, [key, ...rest]: string[], replacement: unknown) {
  const copy = Array.isArray(target) ? [...target] : { ...target };
  copy[key] = rest.length === 0 ? replacement : replaceAtPath(target[key], rest, replacement);
  return copy;
}

/** Puts `value` at `path` of `request`. A value in the URL is converted to well-formed text. */
export function mutateRequest(request: object, path: string[], value: unknown) {
  if (path[0] === "body") return replaceAtPath(request, path, value);
  const text = typeof value === "string" ? value : String(JSON.stringify(value));
  return replaceAtPath(request, path, text.toWellFormed());
}

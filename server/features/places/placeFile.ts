import type { z } from "zod";

import { CATEGORY_NAMES, createPlace, PLACE_CATEGORIES, PLACE_LIMITS } from "@/contract/places";
import { ADDRESS_LIMIT } from "@/contract/geocoding";
import { toPlainAscii, truncateText } from "@/contract/text";
import {
  assertCellCount,
  type CsvFormat,
  type CsvRow,
  parseDegrees,
  readCsvFile,
} from "@/server/infrastructure/csv/csvFile";

const MAX_QUOTED_LENGTH = 40;

/** Each column's other names, in the form of `normalizeKeyword`, and the rule that an error states. */
// prettier-ignore
const COLUMNS = {
  name: { aliases: ["이름", "상호"], rule: `1 to ${PLACE_LIMITS.name} characters` },
  category: { aliases: ["분류", "카테고리", "업종"], rule: `one of ${Object.entries(CATEGORY_NAMES).flat().join(", ")}` },
  address: { aliases: ["주소"], rule: `an address in Osaka Prefecture of up to ${ADDRESS_LIMIT} characters` },
  lat: { aliases: ["latitude", "위도"], rule: "lat and lng both empty, or decimal degrees in Osaka Prefecture" },
  lng: { aliases: ["longitude", "lon", "경도"], rule: "lat and lng both empty, or decimal degrees in Osaka Prefecture" },
  phone: { aliases: ["전화", "전화번호"], rule: "a number that starts with 0 or +, such as 06-1234-5678" },
  hours_text: { aliases: ["hours", "영업시간"], rule: `up to ${PLACE_LIMITS.hours_text} characters` },
  korean_spoken: { aliases: ["한국어", "한국어가능"], rule: "true or false" },
  description: { aliases: ["소개", "설명"], rule: `up to ${PLACE_LIMITS.description} characters` },
};
type Column = keyof typeof COLUMNS;
const COLUMN_NAMES = Object.keys(COLUMNS) as Column[];
const REQUIRED_COLUMNS: Column[] = ["name", "category", "address"];

// prettier-ignore
const TRUE_KEYWORDS = ["true", "t", "yes", "y", "1", "1.0", "o", "○", "예", "네", "가능", "참"];
// prettier-ignore
const FALSE_KEYWORDS = ["", "false", "f", "no", "n", "0", "0.0", "x", "×", "아니요", "아니오", "불가", "불가능", "거짓"];

const ENCODING_ADVICE = 'In Excel, use Save As with the type "CSV UTF-8".';

/** The column of each cell, or undefined for a column that is not imported. */
type Header = (Column | undefined)[];

export interface PlaceFileRow {
  lineNumber: number;
  place: z.output<typeof createPlace.body>;
}

function normalizeKeyword(text: string): string {
  return toPlainAscii(text).toLowerCase().replace(/[_*-]/g, "");
}

function findColumn(cell: string): Column | undefined {
  const keyword = normalizeKeyword(cell);
  return COLUMN_NAMES.find(
    (column) => normalizeKeyword(column) === keyword || COLUMNS[column].aliases.includes(keyword),
  );
}

function hasInvalidUtf8(cells: string[]): boolean {
  return cells.some((cell) => cell.includes("\uFFFD"));
}

const PLACE_FORMAT: CsvFormat<Header> = {
  encoding: "utf-8",
  missingHeaderMessage: `No header row has the columns ${REQUIRED_COLUMNS.join(", ")}.`,
  parseHeader(cells) {
    if (hasInvalidUtf8(cells)) throw new Error(`The text is not UTF-8. ${ENCODING_ADVICE}`);
    const header = cells.map(findColumn);
    if (!REQUIRED_COLUMNS.every((column) => header.includes(column))) return undefined;
    const duplicate = header.find((column, index) => column && header.indexOf(column) < index);
    if (duplicate) throw new Error(`The header has the column ${duplicate} twice.`);
    return header;
  },
};

/** Returns null for an invalid `cell`. */
function parseBoolean(cell: string): boolean | null {
  const keyword = normalizeKeyword(cell);
  if (TRUE_KEYWORDS.includes(keyword)) return true;
  return FALSE_KEYWORDS.includes(keyword) ? false : null;
}

function parseCategory(cell: string): string | undefined {
  return PLACE_CATEGORIES.find((category) =>
    [normalizeKeyword(category), CATEGORY_NAMES[category]].includes(normalizeKeyword(cell)),
  );
}

function parseRow({ cells, lineNumber, header }: CsvRow<Header>): PlaceFileRow {
  const getCell = (column: Column): string => cells[header.indexOf(column)] ?? "";
  function createCellError(column: Column): Error {
    const value = JSON.stringify(truncateText(getCell(column), MAX_QUOTED_LENGTH));
    return new Error(
      `Line ${lineNumber}: ${column} ${value} is invalid. Expected ${COLUMNS[column].rule}.`,
    );
  }

  if (hasInvalidUtf8(cells))
    throw new Error(`Line ${lineNumber}: the text is not UTF-8. ${ENCODING_ADVICE}`);
  assertCellCount({ cells, lineNumber }, { maxCount: header.length });
  const result = createPlace.body.safeParse({
    ...Object.fromEntries(COLUMN_NAMES.map((column) => [column, getCell(column)])),
    category: parseCategory(getCell("category")),
    lat: parseDegrees(getCell("lat")),
    lng: parseDegrees(getCell("lng")),
    korean_spoken: parseBoolean(getCell("korean_spoken")),
  });
  if (!result.success) throw createCellError(result.error.issues[0]?.path[0] as Column);
  // A spreadsheet drops the leading 0 of a phone number that it reads as a number.
  if (/^[1-9]/.test(result.data.phone ?? "")) throw createCellError("phone");
  return { lineNumber, place: result.data };
}

/** Streams the places in the CSV file at `path`. Throws at the first invalid row. */
export async function* readPlaceFile(path: string): AsyncGenerator<PlaceFileRow> {
  let rowCount = 0;
  for await (const row of readCsvFile(path, PLACE_FORMAT)) {
    rowCount += 1;
    yield parseRow(row);
  }
  if (rowCount === 0) throw new Error("The file has no row below its header.");
}

import { isInBox, OSAKA_PREFECTURE } from "@/contract/geography";
import { toPlainAscii } from "@/contract/text";
import {
  assertCellCount,
  CSV_DELIMITERS,
  type CsvRow,
  hasCoordinate,
  parseDegrees,
  readCsvFile,
} from "@/server/infrastructure/csv/csvFile";

import type { AddressRecord } from "./importer";

const PREFECTURE = "大阪府";
const PREFECTURE_NAME = /^\p{sc=Han}{2,3}[都道府県]$/u;
const CITY_NAME = /^\p{sc=Han}+[市区町村]$/u;
/** The value of 更新後履歴フラグ for a block that no longer exists. */
const DELETED_FLAG = "3";

/** Column names of the town-level and block-level formats, without punctuation. */
const COLUMN_NAMES = {
  prefecture: /^都道府県名$/,
  city: /^市区町村名$/,
  town: /^大字町?丁目名$/,
  lat: /^緯度$/,
  lng: /^経度$/,
  subdivision: /^小字通称名$/,
  block: /^街区符号地番$/,
  representative: /^代表フラグ$/,
  history: /^更新後履歴フラグ$/,
};
type Column = keyof typeof COLUMN_NAMES;
const REQUIRED_COLUMNS: Column[] = ["prefecture", "city", "town", "lat", "lng"];

const MISSING_HEADER_MESSAGE =
  "No header row has the columns 都道府県名, 市区町村名, 大字町丁目名 (or 大字・丁目名), 緯度 and 経度. " +
  "Expected MLIT's 位置参照情報 CSV, unzipped and encoded as Shift_JIS (not UTF-8 or UTF-16).";

interface Header {
  /** -1 for an absent column. */
  indexes: Record<Column, number>;
  namedColumnCount: number;
  /** Includes unnamed columns, such as the index of a data frame. */
  columnCount: number;
}

/** Spreadsheets and data frames may save the integer 3 as 3.0. */
function normalizeCell(cell = ""): string {
  return toPlainAscii(cell).replace(/^(\d+)\.0+$/, "$1");
}

/** Returns undefined when `cells` lacks a required column name. */
function parseHeader(cells: string[]): Header | undefined {
  const names = cells.map((cell) => toPlainAscii(cell).replace(/\p{P}/gu, ""));
  const entries = Object.entries(COLUMN_NAMES).map(([column, pattern]) => [
    column,
    names.findIndex((name) => pattern.test(name)),
  ]);
  const indexes = Object.fromEntries(entries) as Header["indexes"];
  if (REQUIRED_COLUMNS.some((column) => indexes[column] < 0)) return undefined;
  return { indexes, namedColumnCount: names.filter(Boolean).length, columnCount: names.length };
}

/** Returns undefined for a note, another prefecture, a deleted row or an unnamed area. Throws if invalid. */
function parseRecord({ cells, lineNumber, header }: CsvRow<Header>): AddressRecord | undefined {
  const getCell = (column: Column): string => normalizeCell(cells[header.indexes[column]]);
  const prefecture = getCell("prefecture");
  if (!PREFECTURE_NAME.test(prefecture) && hasCoordinate(cells)) {
    throw new Error(`Line ${lineNumber}: 都道府県名 "${prefecture}" is not a prefecture name.`);
  }
  if (prefecture !== PREFECTURE) return undefined;
  assertCellCount(
    { cells, lineNumber },
    { minCount: header.namedColumnCount, maxCount: header.columnCount },
  );
  if (getCell("history") === DELETED_FLAG) return undefined;
  const city = getCell("city");
  if (!CITY_NAME.test(city)) {
    throw new Error(`Line ${lineNumber}: 市区町村名 "${city}" is not a municipality name.`);
  }

  const point = {
    lat: parseDegrees(getCell("lat")) ?? NaN,
    lng: parseDegrees(getCell("lng")) ?? NaN,
  };
  if (!isInBox(point, OSAKA_PREFECTURE)) {
    throw new Error(
      `Line ${lineNumber}: 緯度 "${getCell("lat")}" and 経度 "${getCell("lng")}" are not a position ` +
        "in Osaka Prefecture. Expected decimal degrees, such as 34.6668 and 135.5003.",
    );
  }
  const town = getCell("town") + getCell("subdivision");
  // In a block-level file, a row without a block would replace its city's town-level points.
  const lacksBlock = header.indexes.block >= 0 && !getCell("block");
  if (!town || lacksBlock) return undefined;
  return {
    ...point,
    city,
    town,
    block: getCell("block"),
    representative: getCell("representative") === "1",
  };
}

/** Streams Osaka Prefecture's records from the MLIT town-level or block-level CSV at `path`. */
export async function* readMlitFile(path: string): AsyncGenerator<AddressRecord> {
  const rows = readCsvFile(path, {
    encoding: "shift_jis",
    delimiters: CSV_DELIMITERS,
    parseHeader,
    missingHeaderMessage: MISSING_HEADER_MESSAGE,
  });
  let recordCount = 0;
  for await (const row of rows) {
    const record = parseRecord(row);
    if (!record) continue;
    recordCount += 1;
    yield record;
  }
  if (recordCount === 0)
    throw new Error(`The file has no row with a town name whose 都道府県名 is ${PREFECTURE}.`);
}

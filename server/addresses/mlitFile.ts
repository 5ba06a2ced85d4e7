import { CsvError, type Info, parse } from "csv-parse";
import { createReadStream } from "node:fs";
import { Duplex, pipeline } from "node:stream";
import { TextDecoderStream } from "node:stream/web";

import { isInBox, OSAKA_PREFECTURE } from "@/contract/geography";
import { toPlainAscii } from "@/contract/text";

import type { AddressRecord } from "./importer";

const PREFECTURE = "大阪府";
const MAX_HEADER_LINE = 100;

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
};
type Column = keyof typeof COLUMN_NAMES;
const REQUIRED_COLUMNS: Column[] = ["prefecture", "city", "town", "lat", "lng"];

const MISSING_HEADER_MESSAGE =
  "No header row has the columns 都道府県名, 市区町村名, 大字町丁目名 (or 大字・丁目名), 緯度 and 経度. " +
  "Expected MLIT's 位置参照情報 CSV, unzipped and encoded as Shift_JIS (not UTF-8 or UTF-16).";

/** The index of each column, or -1 if it is absent. */
type Header = Record<Column, number>;

interface CsvRow {
  record: string[];
  info: Info;
}

function readCsvRows(path: string): AsyncIterable<CsvRow> {
  const parser = parse({
    // No value in either format contains one of these characters.
    delimiter: [",", ";", "\t", "|"],
    record_delimiter: ["\r\n", "\n", "\r"],
    info: true,
    trim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
    max_record_size: 10_000,
  });
  const decoder = Duplex.fromWeb(new TextDecoderStream("shift_jis"));
  // The callback is empty because `pipeline` also rejects the parser's iterator with any error.
  return pipeline(createReadStream(path), decoder, parser, () => undefined);
}

/** Returns undefined when `cells` lacks a required column name. */
function parseHeader(cells: string[]): Header | undefined {
  const names = cells.map((cell) => toPlainAscii(cell).replace(/\p{P}/gu, ""));
  const entries = Object.entries(COLUMN_NAMES).map(([column, pattern]) => [
    column,
    names.findIndex((name) => pattern.test(name)),
  ]);
  const header = Object.fromEntries(entries) as Header;
  return REQUIRED_COLUMNS.every((column) => header[column] >= 0) ? header : undefined;
}

/** Returns undefined for a note or another prefecture's row. Throws for an invalid Osaka row. */
function parseRecord({ record: cells, info }: CsvRow, header: Header): AddressRecord | undefined {
  const getCell = (column: Column): string => toPlainAscii(cells[header[column]] ?? "");
  if (!getCell("prefecture") && getCell("town")) {
    throw new Error(`Line ${info.lines}: 都道府県名 is empty.`);
  }
  if (getCell("prefecture") !== PREFECTURE) return undefined;
  if (!getCell("city")) throw new Error(`Line ${info.lines}: 市区町村名 is empty.`);

  const point = { lat: Number(getCell("lat")), lng: Number(getCell("lng")) };
  if (!isInBox(point, OSAKA_PREFECTURE)) {
    throw new Error(
      `Line ${info.lines}: 緯度 "${getCell("lat")}" and 経度 "${getCell("lng")}" are not a position ` +
        "in Osaka Prefecture. Expected decimal degrees, such as 34.6668 and 135.5003.",
    );
  }
  return {
    ...point,
    city: getCell("city"),
    town: getCell("town") + getCell("subdivision"),
    block: getCell("block"),
    representative: getCell("representative") === "1",
  };
}

/** Streams Osaka Prefecture's records from the MLIT town-level or block-level CSV at `path`. */
export async function* readMlitFile(path: string): AsyncGenerator<AddressRecord> {
  let header: Header | undefined;
  let recordCount = 0;
  try {
    for await (const row of readCsvRows(path)) {
      if (!header && row.info.lines > MAX_HEADER_LINE) break;
      const record = header && parseRecord(row, header);
      if (record) {
        recordCount += 1;
        yield record;
      } else {
        // Concatenated files repeat the header.
        header = parseHeader(row.record) ?? header;
      }
    }
  } catch (error) {
    // A syntax error before the header means another file type, which the next check reports.
    if (header || !(error instanceof CsvError)) throw error;
  }
  if (!header) throw new Error(MISSING_HEADER_MESSAGE);
  if (recordCount === 0) throw new Error(`The file has no row whose 都道府県名 is ${PREFECTURE}.`);
}

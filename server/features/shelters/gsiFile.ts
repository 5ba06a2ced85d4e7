import { isDeepStrictEqual } from "node:util";

import { isInBox, OSAKA_PREFECTURE, type Point } from "@/contract/geography";
import { type Hazard, HAZARDS, type Shelter } from "@/contract/shelters";
import { dropInvisible, toPlainAscii } from "@/contract/text";
import {
  assertCellCount,
  type CsvFormat,
  type CsvRow,
  hasCoordinate,
  parseDegrees,
  readCsvFile,
} from "@/server/infrastructure/csv/csvFile";

const ID_FORMAT = /^E\d{13}$/;
const OSAKA_ID_PREFIX = "E27";
/** The last three digits are the type and a serial number. */
const CARE_SHELTER_ID = /12\d$/;

/** Column names are compared without punctuation. */
const COMMON_COLUMNS = ["共通ID", "施設場所名", "住所", "緯度", "経度"];
const CARE_COLUMN = "受入対象者";
const HAZARD_COLUMNS: Record<Hazard, string> = {
  flood: "洪水",
  landslide: "崖崩れ土石流及び地滑り",
  storm_surge: "高潮",
  earthquake: "地震",
  tsunami: "津波",
  fire: "大規模な火事",
  inland_flood: "内水氾濫",
  volcano: "火山現象",
};

interface Header {
  columnNames: string[];
  listsSites: boolean;
}
type GsiRow = CsvRow<Header>;

const GSI_FORMAT: CsvFormat<Header> = {
  encoding: "utf-8",
  parseHeader(cells) {
    const columnNames = cells.map((cell) =>
      toPlainAscii(cell).replace(/\p{P}/gu, "").toUpperCase(),
    );
    const hasColumn = (name: string): boolean => columnNames.includes(name);
    const listsSites = Object.values(HAZARD_COLUMNS).every(hasColumn);
    const isHeader = COMMON_COLUMNS.every(hasColumn) && (listsSites || hasColumn(CARE_COLUMN));
    return isHeader ? { columnNames, listsSites } : undefined;
  },
  missingHeaderMessage:
    "No header row has the columns 共通ID, 施設・場所名, 住所, 緯度 and 経度 with either the eight hazards or " +
    "受入対象者. Expected GSI's 指定緊急避難場所 or 指定避難所 CSV, encoded as UTF-8 (not Shift_JIS or UTF-16).",
};

function getText({ cells, header }: GsiRow, columnName: string): string {
  const cell = cells[header.columnNames.indexOf(columnName)] ?? "";
  return dropInvisible(cell).normalize("NFKC").replace(/\s+/g, " ").trim();
}

/** GSI writes 1 or nothing. Spreadsheets and data frames may save 1.0 or 0. */
function parseFlag(row: GsiRow, columnName: string): boolean {
  const text = getText(row, columnName);
  if (!/^([01]([.,]0+)?)?$/.test(text))
    throw new Error(
      `Line ${row.lineNumber}: ${columnName} is "${text}". Expected 1 or an empty cell.`,
    );
  return text.startsWith("1");
}

function parsePoint(row: GsiRow): Point {
  const [latText, lngText] = [getText(row, "緯度"), getText(row, "経度")];
  const point = { lat: parseDegrees(latText) ?? NaN, lng: parseDegrees(lngText) ?? NaN };
  if (isInBox(point, OSAKA_PREFECTURE)) return point;
  throw new Error(
    `Line ${row.lineNumber}: 緯度 "${latText}" and 経度 "${lngText}" are not a position in ` +
      "Osaka Prefecture. Expected decimal degrees, such as 34.6668 and 135.5003, and no " +
      "unquoted delimiter in an earlier cell.",
  );
}

function parseKind(row: GsiRow, id: string): Shelter["kind"] {
  if (row.header.listsSites) return "site";
  return CARE_SHELTER_ID.test(id) || getText(row, CARE_COLUMN).includes("要配慮")
    ? "care_shelter"
    : "shelter";
}

/** Returns undefined for a note or another prefecture's row. Throws if the row is invalid. */
function parseRow(row: GsiRow): Shelter | undefined {
  const id = getText(row, "共通ID").toUpperCase();
  if (!ID_FORMAT.test(id)) {
    const isNote = !/^E\d/.test(id) && !hasCoordinate(row.cells);
    if (isNote) return undefined;
    throw new Error(`Line ${row.lineNumber}: 共通ID "${id}" is not an E followed by 13 digits.`);
  }
  if (!id.startsWith(OSAKA_ID_PREFIX)) return undefined;
  const { columnNames } = row.header;
  // A missing cell can mean a cut coordinate, and a surplus one shifts the hazard flags.
  assertCellCount(row, {
    minCount: columnNames.findLastIndex(Boolean) + 1,
    maxCount: columnNames.length,
  });
  const name = getText(row, "施設場所名");
  if (!name) throw new Error(`Line ${row.lineNumber}: 施設・場所名 is empty.`);
  return {
    id,
    kind: parseKind(row, id),
    name,
    address: getText(row, "住所"),
    ...parsePoint(row),
    hazards: HAZARDS.filter((hazard) => parseFlag(row, HAZARD_COLUMNS[hazard])),
  };
}

/** Reads Osaka Prefecture's rows from the GSI site or shelter CSV at `path`. */
export async function readGsiFile(path: string): Promise<Shelter[]> {
  const recordsById = new Map<string, Shelter>();
  for await (const row of readCsvFile(path, GSI_FORMAT)) {
    const record = parseRow(row);
    if (!record) continue;
    const earlier = recordsById.get(record.id);
    if (earlier && !isDeepStrictEqual(earlier, record))
      throw new Error(`Line ${row.lineNumber}: 共通ID ${record.id} is repeated with other values.`);
    recordsById.set(record.id, record);
  }
  if (recordsById.size === 0)
    throw new Error(
      `The file has no row of Osaka Prefecture, whose 共通ID starts with ${OSAKA_ID_PREFIX}.`,
    );
  return [...recordsById.values()];
}

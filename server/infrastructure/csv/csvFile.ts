import { CsvError, type Info, parse } from "csv-parse";
import { createReadStream } from "node:fs";
import { Duplex, pipeline } from "node:stream";
import { TextDecoderStream } from "node:stream/web";

import { toPlainAscii } from "@/contract/text";

export const CSV_DELIMITERS = [",", ";", "\t", "|"];
const MAX_HEADER_LINE = 100;
const MAX_RECORD_BYTES = 20_000;

export interface CsvRow<Header> {
  cells: string[];
  /** The line on which the row ends, from 1. */
  lineNumber: number;
  /** The nearest header above the row. */
  header: Header;
}

export interface CsvFormat<Header> {
  encoding: "utf-8" | "shift_jis";
  /**
   * For a format whose values contain none of them. By default the file has one of
   * `CSV_DELIMITERS`: the first with which a header parses.
   */
  delimiters?: string[];
  /** Returns undefined when `cells` is not a header row. */
  parseHeader(cells: string[]): Header | undefined;
  missingHeaderMessage: string;
}

function streamRecords(
  path: string,
  encoding: string,
  delimiter: string[],
): AsyncIterable<{ record: string[]; info: Info }> {
  const parser = parse({
    delimiter,
    record_delimiter: ["\r\n", "\n", "\r"],
    info: true,
    trim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
    max_record_size: MAX_RECORD_BYTES,
  });
  const decoder = Duplex.fromWeb(new TextDecoderStream(encoding));
  // The callback is empty because `pipeline` also rejects the parser's iterator with any error.
  return pipeline(createReadStream(path), decoder, parser, () => undefined);
}

/**
 * Streams the non-empty rows below the header of the CSV file at `path`. It skips title rows above
 * the header and repeated headers, as concatenated files have. Throws if there is no header.
 */
export async function* readCsvFile<Header>(
  path: string,
  { encoding, delimiters, parseHeader, missingHeaderMessage }: CsvFormat<Header>,
): AsyncGenerator<CsvRow<Header>> {
  const candidates = delimiters ? [delimiters] : CSV_DELIMITERS.map((delimiter) => [delimiter]);
  for (const candidate of candidates) {
    let header: Header | undefined;
    let headerCells = new Set<string>();
    try {
      for await (const { record: cells, info } of streamRecords(path, encoding, candidate)) {
        if (!header && info.lines > MAX_HEADER_LINE) break;
        // `parseHeader` is too slow to run on every row of a large file.
        const mayBeHeader: boolean = !header || cells.some((cell) => headerCells.has(cell));
        const newHeader: Header | undefined = mayBeHeader ? parseHeader(cells) : undefined;
        if (newHeader) {
          header = newHeader;
          headerCells = new Set(cells.filter(Boolean));
        } else if (header) {
          yield { cells, lineNumber: info.lines, header };
        }
      }
    } catch (error) {
      // A syntax error before the header means another delimiter or another file type.
      if (header || !(error instanceof CsvError)) throw error;
    }
    if (header) return;
  }
  throw new Error(missingHeaderMessage);
}

/** Throws if the row has fewer than `minCount` cells, or a value after cell `maxCount`. */
export function assertCellCount(
  { cells, lineNumber }: Pick<CsvRow<unknown>, "cells" | "lineNumber">,
  { minCount = 0, maxCount }: { minCount?: number; maxCount: number },
): void {
  const createError = (expectedCount: number, cause: string): Error =>
    new Error(
      `Line ${lineNumber}: expected ${expectedCount} cells but found ${cells.length}. ${cause}`,
    );
  if (cells.length < minCount) throw createError(minCount, "The file may be truncated.");
  if (cells.slice(maxCount).some(Boolean))
    throw createError(
      maxCount,
      "A value may contain an unquoted delimiter: put it in double quotes.",
    );
}

/** Whether a cell is in decimal degrees, which tells a row of data from a note. */
export function hasCoordinate(cells: string[]): boolean {
  return cells.some((cell) => /^\d{2,3}(\.0*[1-9]\d*|,\d{4,})$/.test(toPlainAscii(cell)));
}

/** Accepts a decimal comma, which is unambiguous in degrees. Returns undefined for an empty `cell`, and NaN for an invalid one. */
export function parseDegrees(cell: string): number | undefined {
  const text = toPlainAscii(cell).replace(",", ".");
  return text ? Number(text) : undefined;
}

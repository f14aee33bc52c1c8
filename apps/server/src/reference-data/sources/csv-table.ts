/** Reads a CSV file as its publisher or a spreadsheet saves it. */
import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import type { z } from 'zod';
import { parseRecord } from './fields.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_LINE_COUNT = 20;

function normalizeHeader(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s"_-]/g, '')
    .toLowerCase();
}

/** Returns the header's line index, its delimiter and the index of each of `columnNames`. */
function findHeader(
  text: string,
  columnNames: string[],
): { lineIndex: number; delimiter: string; columnIndexes: number[]; columnCount: number } | null {
  for (const [lineIndex, line] of text.split(/\r\n?|\n/, MAX_TITLE_LINE_COUNT).entries()) {
    for (const delimiter of DELIMITERS) {
      const headers = line.split(delimiter).map(normalizeHeader);
      const columnIndexes = columnNames.map((name) => headers.indexOf(normalizeHeader(name)));
      if (!columnIndexes.includes(-1))
        return { lineIndex, delimiter, columnIndexes, columnCount: headers.length };
    }
  }
  return null;
}

/**
 * The keys of `rowSchema` are the required columns. Title rows above the header, empty rows and
 * rows that match `isCaptionRow` are skipped. `rowNumber` is the line on which a row ends.
 */
export async function readCsvTable<Shape extends z.ZodRawShape>(
  filePath: string,
  encoding: 'utf-8' | 'big5',
  rowSchema: z.ZodObject<Shape>,
  isCaptionRow: (cells: string[]) => boolean = () => false,
): Promise<(z.output<z.ZodObject<Shape>> & { rowNumber: number })[]> {
  const text = new TextDecoder(encoding).decode(await readFile(filePath));
  const columnNames = Object.keys(rowSchema.shape);
  const header = findHeader(text, columnNames);
  if (header === null) {
    throw new Error(`expected ${encoding} text with the columns ${columnNames.join(', ')}`);
  }
  const rows: (z.output<z.ZodObject<Shape>> & { rowNumber: number })[] = [];
  parse(text, {
    delimiter: header.delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    from_line: header.lineIndex + 2,
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
    on_record(record, { lines: rowNumber }) {
      const cells = record.map((cell) =>
        cell
          .normalize('NFKC')
          .replace(/\p{Cc}+/gu, ' ')
          .trim(),
      );
      if (cells.every((cell) => cell === '') || isCaptionRow(cells)) return null;
      const isTruncated = cells.length <= Math.max(...header.columnIndexes);
      if (isTruncated || cells.slice(header.columnCount).some((cell) => cell !== '')) {
        throw new Error(
          `row ${rowNumber}: has ${cells.length} columns; expected ${header.columnCount}`,
        );
      }
      const fields = columnNames.map((name, index) => [
        name,
        cells[header.columnIndexes[index]!] ?? '',
      ]);
      rows.push({
        ...parseRecord(rowSchema, Object.fromEntries(fields), `row ${rowNumber}`),
        rowNumber,
      });
      return null;
    },
  });
  if (rows.length === 0) throw new Error('has no rows');
  return rows;
}

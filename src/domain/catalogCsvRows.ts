import Papa from 'papaparse';
import {normalizePastedLines} from './text';

export interface CsvRow {
  /** The 1-based line on which the row starts. */
  lineNumber: number;
  cells: string[];
  hasInvalidQuotes: boolean;
}

/** In order of preference: a tab or semicolon is rarely part of a label, while a comma often is. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_ROW_COUNT = 200;
/** A control character that typed text does not contain, so that each line is one cell. */
const NO_DELIMITER = '\u001d';
/** Excel's "sep=" hint, a code fence, and the line below the header of a Markdown table. */
const MARKUP_LINE = /^(sep=.|```\w*|[|: ]*-[-: ]*\|[-|: ]*-[|: ]*)$/gim;
/** The comma of a measurement such as "1,05 m". */
const DECIMAL_COMMA = /( \d+),(?=\d+ ?([a-z]{1,2}[23]?\b|%))/g;

export function countFilledCells(row: CsvRow): number {
  return row.cells.filter(Boolean).length;
}

/**
 * Papa Parse recognizes an opening quote only at the very start of a cell, and reads a cell such as
 * `"STOP" sign` as unclosed. This removes the padding of quoted cells, and escapes those cells.
 */
function normalizeQuotes(text: string, delimiter: string): string {
  const quotedCell = new RegExp(
    `(^|[${delimiter}\\n])[ \\u00a0]*((?:"[^"]*")+)( +[\\wÀ-ÿ(][^${delimiter}\\n]*)?`,
    'g',
  );
  return text.replace(quotedCell, (_match, start: string, quoted: string, rest: string = '') =>
    rest && !quoted.includes('\n')
      ? `${start}"${(quoted + rest).replace(/"/g, '""')}"`
      : start + quoted + rest,
  );
}

function splitRows(text: string, delimiter: string, maxRowCount = 0): CsvRow[] {
  const source = normalizeQuotes(text, delimiter);
  const rows: CsvRow[] = [];
  let lineNumber = 1;
  let offset = 0;
  Papa.parse<string[]>(source, {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
    step: ({data, errors, meta}) => {
      const cells = data.map(cell => cell.replace(/\s+/g, ' ').trim());
      rows.push({lineNumber, cells, hasInvalidQuotes: errors.length > 0});
      lineNumber += source.slice(offset, meta.cursor).split('\n').length - 1;
      offset = meta.cursor;
    },
  });
  return rows.filter(row => countFilledCells(row) > 0);
}

/** A delimiter splits most rows from the first one that it splits; title rows come before that. */
function isDelimiter(text: string, delimiter: string): boolean {
  const rows = splitRows(text.replace(/^\n+/, ''), delimiter, SAMPLE_ROW_COUNT);
  const isSplit = (row: CsvRow) => row.cells.length > 1;
  const splitCount = rows.filter(isSplit).length;
  const tableRowCount = rows.length - (splitCount > 1 ? rows.findIndex(isSplit) : 0);
  return splitCount * 2 > tableRowCount && splitCount * 3 > rows.length;
}

/** Tells a column of labels such as "Crack, deep" from rows such as "C1, Crack". */
function hasOnlyProseCommas(text: string): boolean {
  const sample = text.split('\n', SAMPLE_ROW_COUNT).filter(line => line.trim() !== '');
  const isProse = (line: string) => /^[^,"]*[a-zà-ÿ][^,]*(, [a-zà-ÿ][^,]*)+$/.test(line);
  const linesWithComma = sample.filter(line => line.includes(','));
  return linesWithComma.length < sample.length && linesWithComma.every(isProse);
}

function detectDelimiter(text: string): string {
  const candidates = DELIMITERS.filter(candidate => isDelimiter(text, candidate));
  // A first line of single words is a header, whose delimiter cannot be part of a label.
  const firstLine = text.trimStart().split('\n', 1)[0] ?? '';
  const isHeaderDelimiter = (candidate: string) =>
    new RegExp(`^[\\wÀ-ÿ]+([${candidate}][\\wÀ-ÿ]+)+$`).test(firstLine);
  const delimiter = candidates.find(isHeaderDelimiter) ?? candidates[0];
  return !delimiter || (delimiter === ',' && hasOnlyProseCommas(text)) ? NO_DELIMITER : delimiter;
}

/** Splits pasted text into rows of trimmed cells, without the blank rows. */
export function readCsvRows(text: string): {rows: CsvRow[]; delimiter: string} {
  // Markup becomes blank lines, which keeps the line numbers.
  const source = normalizePastedLines(text).replace(MARKUP_LINE, '').normalize('NFC');
  const delimiter = detectDelimiter(source.replace(DECIMAL_COMMA, '$1.'));
  return {rows: splitRows(source, delimiter), delimiter};
}

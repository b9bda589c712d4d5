import {countFilledCells, readCsvRows, type CsvRow} from './catalogCsvRows';
import {
  MAX_CATALOG_CODE_LENGTH,
  MAX_CATALOG_ITEM_COUNT,
  MAX_CATALOG_TEXT_BYTES,
  MAX_LABEL_LENGTH,
} from './limits';
import {countCodePoints, truncateText} from './text';

/** Equal indexes make each label its own code. */
export interface CatalogCsvColumns {
  codeIndex: number;
  labelIndex: number;
}

interface CatalogCsvItem {
  code: string;
  label: string;
}

type CatalogCsvErrorReason =
  | 'textTooLong'
  | 'tooManyItems'
  | 'invalidQuotes'
  | 'extraCells'
  | 'emptyCode'
  | 'emptyLabel'
  | 'codeTooLong'
  | 'labelTooLong'
  | 'duplicateCode';

export interface CatalogCsvError {
  lineNumber: number;
  reason: CatalogCsvErrorReason;
  /** The code and label of the rejected row. */
  text: string;
  /** With `duplicateCode`, the line that has the code first. */
  firstLineNumber?: number;
}

interface CatalogCsvColumn {
  index: number;
  /** The header cell; empty without a header. */
  name: string;
  /** The first value below the header. */
  sample: string;
}

export interface CatalogCsvResult {
  items: CatalogCsvItem[];
  errors: CatalogCsvError[];
  columns: CatalogCsvColumns;
  /** The columns that hold a value, for the choice of code and label. */
  availableColumns: CatalogCsvColumn[];
  hasHeader: boolean;
  /** The title rows above the table, which are not imported. */
  titleLineNumbers: number[];
}

const CODE_WORDS = /^(code|c[oó]d(igo)?|clave|cve|id|key|ref|sku)s?$/;
const ROW_NUMBER_WORDS = /^(#|n[oº°]?|n[uú]m(ero|ber)?|item|partida)$/;
const LABEL_WORDS =
  /^(label|name|nom(bre)?|desc(ription|ripci[oó]n|ripciones)?|etiqueta|concepto|denominaci[oó]n|resumen|title|t[ií]tulo|text|texto|val(ue|or|ores)?)s?$/;
const MEASURE_HEADER = /^(unit|unidad( de medida)?|uds?|quantity|qty|cantidad|price|precio)\.?$/i;
const MAX_TITLE_ROW_COUNT = 10;

function splitWords(cell: string): string[] {
  return cell
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .split(/[\s_.:*()/-]+/)
    .filter(Boolean);
}

/** Matches "Code" and "ID_ENTIDAD", but not a value such as "ID-01". */
function hasHeaderWord(cell: string, pattern: RegExp): boolean {
  return !/\d/.test(cell) && splitWords(cell).some(word => pattern.test(word));
}

function isHeaderWord(cell: string): boolean {
  const word = splitWords(cell).join(' ');
  return CODE_WORDS.test(word) || LABEL_WORDS.test(word);
}

function namesCodeAndLabel({cells}: CsvRow): boolean {
  const codeIndex = cells.findIndex(cell => hasHeaderWord(cell, CODE_WORDS));
  return (
    codeIndex >= 0 &&
    cells.some((cell, index) => index !== codeIndex && hasHeaderWord(cell, LABEL_WORDS))
  );
}

function isHeaderRow(row: CsvRow, nextRows: CsvRow[]): boolean {
  const {cells} = row;
  const hasDigit = (cell = '') => /\d/.test(cell);
  if (countFilledCells(row) === 1) {
    return cells.some(isHeaderWord);
  }
  if (cells.some(cell => /^[\d.,-]+$/.test(cell))) {
    return false;
  }
  // A word above a column of numbers is a header in any language. A short upper-case one, such as
  // "NA", is a code.
  const isAboveNumbers = (cell: string, index: number) =>
    /[a-zà-ÿ#º°]|^[^ ]{5}/.test(cell) &&
    nextRows.length > 0 &&
    nextRows.every(next => /^-?\d[\d.,-]*$|^$/.test(next.cells[index] ?? '')) &&
    nextRows.some(next => hasDigit(next.cells[index]));
  return (
    namesCodeAndLabel(row) ||
    (!cells.some(hasDigit) && (cells.some(isHeaderWord) || cells.some(isAboveNumbers)))
  );
}

/** Gives each label of a single line such as "Low, Medium, High" its own row. */
function expandInlineList(rows: CsvRow[]): CsvRow[] {
  const [row] = rows;
  const isLabel = (cell: string) => /[a-zà-ÿ]/.test(cell) && !/\d/.test(cell);
  if (!row || rows.length > 1 || isHeaderRow(row, [])) {
    return rows;
  }
  const isList = row.cells.length > 2 && row.cells.every(isLabel);
  return isList ? row.cells.map(cell => ({...row, cells: [cell]})) : rows;
}

/** Returns the index of the first row of the table, which is its header when it has one. */
function findTableStart(rows: CsvRow[]): number {
  const candidates = rows.slice(0, MAX_TITLE_ROW_COUNT + 1);
  const isTable = rows.filter(row => countFilledCells(row) > 1).length * 2 >= rows.length;
  const headerIndex = candidates.findIndex(
    row => row.cells.filter(isHeaderWord).length >= (isTable ? 2 : 1),
  );
  if (!isTable) {
    // Without a header, a title cannot be told from a label.
    return headerIndex === 1 ? 1 : 0;
  }
  if (headerIndex >= 0) {
    return headerIndex;
  }
  const firstIndex = candidates.findIndex(row => countFilledCells(row) > 1);
  const firstRow = rows[firstIndex];
  if (!firstRow) {
    return 0;
  }
  if (isHeaderRow(firstRow, rows.slice(firstIndex + 1))) {
    // Group headings can stand above the row that names the columns.
    const secondRow = rows[firstIndex + 1];
    const isGroupRow = secondRow && namesCodeAndLabel(secondRow) && !namesCodeAndLabel(firstRow);
    return isGroupRow ? firstIndex + 1 : firstIndex;
  }
  // Without a header, a lone code or a lone second cell is an incomplete row, not a title.
  const codeIndex = firstRow.cells.findIndex(Boolean);
  const isTitle = (cell: string) => cell.includes(' ') || isHeaderWord(cell);
  return candidates.findIndex(
    (row, index) =>
      index === firstIndex ||
      (row.cells.length > 1 && !row.cells.slice(0, codeIndex + 1).some(isTitle)),
  );
}

function listColumns(header: CsvRow | undefined, rows: CsvRow[]): CatalogCsvColumn[] {
  const samples: string[] = [];
  for (const row of rows) {
    row.cells.forEach((cell, index) => {
      samples[index] ||= cell;
    });
  }
  return samples
    .map((sample, index) => ({index, name: header?.cells[index] ?? '', sample}))
    .filter(column => column.sample !== '' || isHeaderWord(column.name));
}

function detectColumns(columns: CatalogCsvColumn[], rows: CsvRow[]): CatalogCsvColumns {
  const findNamed = (pattern: RegExp, codeColumn?: CatalogCsvColumn) => {
    const named = columns.filter(
      column => column !== codeColumn && hasHeaderWord(column.name, pattern),
    );
    // Beside "section code", the label is "section name" rather than "route name".
    const codeWords = splitWords(codeColumn?.name ?? '');
    return (
      named.find(column => isHeaderWord(column.name)) ??
      named.find(column => splitWords(column.name).some(word => codeWords.includes(word))) ??
      named[0]
    );
  };
  const isCodeLike = ({index}: CatalogCsvColumn) =>
    rows.every(row => /^[^a-zà-ÿ ]*$/.test(row.cells[index] ?? ''));

  const namedCode = findNamed(CODE_WORDS) ?? findNamed(ROW_NUMBER_WORDS);
  const namedLabel = findNamed(LABEL_WORDS, namedCode);
  const others = columns.filter(column => column !== namedCode && column !== namedLabel);
  // A unit or a price is chosen only when no other column can be the label.
  const descriptive = others.filter(column => !MEASURE_HEADER.test(column.name));
  const unnamed = namedLabel || descriptive.length > 0 ? descriptive : others;
  const code = namedCode ?? unnamed.slice(0, 2).find(isCodeLike) ?? unnamed[0] ?? namedLabel;
  const label = namedLabel ?? unnamed.find(column => column !== code) ?? code;
  return {codeIndex: code?.index ?? 0, labelIndex: label?.index ?? 0};
}

/** Returns the cell count of the header, or else the median cell count of `rows`. */
function countColumns(header: CsvRow | undefined, rows: CsvRow[]): number {
  const cellCounts = rows.map(row => row.cells.length).sort((a, b) => a - b);
  return header?.cells.length ?? cellCounts[Math.floor((rows.length - 1) / 2)] ?? 0;
}

function findProblem(
  row: CsvRow,
  {code, label}: CatalogCsvItem,
  maxCellCount: number,
): CatalogCsvErrorReason | null {
  if (row.hasInvalidQuotes) {
    return 'invalidQuotes';
  }
  if (row.cells.slice(maxCellCount).some(Boolean)) {
    return 'extraCells';
  }
  if (code === '') {
    return 'emptyCode';
  }
  if (label === '') {
    return 'emptyLabel';
  }
  if (countCodePoints(code) > MAX_CATALOG_CODE_LENGTH) {
    return 'codeTooLong';
  }
  return countCodePoints(label) > MAX_LABEL_LENGTH ? 'labelTooLong' : null;
}

function readItem(row: CsvRow, {codeIndex, labelIndex}: CatalogCsvColumns): CatalogCsvItem {
  const label = row.cells[labelIndex] ?? '';
  const code =
    codeIndex === labelIndex
      ? truncateText(label, MAX_CATALOG_CODE_LENGTH)
      : (row.cells[codeIndex] ?? '');
  return {code, label};
}

function readItems(
  rows: CsvRow[],
  columns: CatalogCsvColumns,
  maxCellCount: number,
): Pick<CatalogCsvResult, 'items' | 'errors'> {
  const items: CatalogCsvItem[] = [];
  const errors: CatalogCsvError[] = [];
  const lineNumbersByCode = new Map<string, number>();
  for (const row of rows) {
    const item = readItem(row, columns);
    const firstLineNumber = lineNumbersByCode.get(item.code);
    const reason =
      findProblem(row, item, maxCellCount) ??
      (firstLineNumber ? 'duplicateCode' : null) ??
      (items.length === MAX_CATALOG_ITEM_COUNT ? 'tooManyItems' : null);
    if (!reason) {
      items.push(item);
      lineNumbersByCode.set(item.code, row.lineNumber);
      continue;
    }
    const text = [...new Set([item.code, item.label])].join(' ').trim();
    errors.push({
      lineNumber: row.lineNumber,
      reason,
      text: text.slice(0, MAX_LABEL_LENGTH),
      ...(reason === 'duplicateCode' && {firstLineNumber}),
    });
    if (reason === 'tooManyItems') {
      break;
    }
  }
  return {items, errors};
}

/**
 * Reads catalog items from CSV text or from cells pasted from a spreadsheet. The delimiter, title
 * rows, `columns` and `hasHeader` are detected unless given. Every row below the header becomes an
 * item or an error.
 */
export function parseCatalogCsv(
  text: string,
  columns?: CatalogCsvColumns,
  hasHeader?: boolean,
): CatalogCsvResult {
  if (new TextEncoder().encode(text).length > MAX_CATALOG_TEXT_BYTES) {
    return {...parseCatalogCsv(''), errors: [{lineNumber: 1, reason: 'textTooLong', text: ''}]};
  }
  const csv = readCsvRows(text);
  const rows = expandInlineList(csv.rows);
  const tableStart = findTableStart(rows);
  const [firstRow, ...nextRows] = rows.slice(tableStart);
  const header = firstRow && (hasHeader ?? isHeaderRow(firstRow, nextRows)) ? firstRow : undefined;
  const itemRows = header ? nextRows : rows.slice(tableStart);
  const availableColumns = listColumns(header, itemRows);
  const chosenColumns = columns ?? detectColumns(availableColumns, itemRows);
  // A comma beyond the last column usually belongs to an unquoted label, which it would truncate.
  const maxCellCount = csv.delimiter === ',' ? countColumns(header, itemRows) : Infinity;
  return {
    ...readItems(itemRows, chosenColumns, maxCellCount),
    columns: chosenColumns,
    availableColumns,
    hasHeader: header !== undefined,
    titleLineNumbers: rows.slice(0, tableStart).map(row => row.lineNumber),
  };
}

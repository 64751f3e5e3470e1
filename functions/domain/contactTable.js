import { guessField } from './contactColumns.js';
import { assertCsvSize, CsvError, decodeCsv, parseCsvRows } from './csv.js';

export const MAX_IMPORT_ROW_COUNT = 50000;

const MAX_COLUMN_COUNT = 200;
const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_ROW_COUNT = 30;
const SAMPLE_LENGTH = 64 * 1024;
const ADDRESS_PATTERN = /^[^\s@]+@[^\s@]+$|^\+?[\d\s()-]{11,}$|^\d{9,}$/;

/** Returns the first item with the highest score. */
function findMaxBy(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

function countKnownHeaders({ cells }) {
  return cells.filter(guessField).length;
}

function countFilledCells({ cells }) {
  return cells.filter(Boolean).length;
}

function hasAddress({ cells }) {
  return cells.some((cell) => ADDRESS_PATTERN.test(cell));
}

// Papa Parse guesses from the field counts of the first rows, which a title above the header distorts.
function findDelimiter(text) {
  return findMaxBy(DELIMITERS, (delimiter) => {
    const rows = parseCsvRows(text.slice(0, SAMPLE_LENGTH), { delimiter, maxRowCount: SAMPLE_ROW_COUNT });
    const splitRowCount = rows.filter(({ cells }) => cells.length > 1).length;
    return Math.max(0, ...rows.map(countKnownHeaders)) * SAMPLE_ROW_COUNT + splitRowCount;
  });
}

/** Returns undefined for a file without a header. */
function findHeaderRow(sampleRows) {
  const knownRow = findMaxBy(sampleRows, countKnownHeaders);
  if (countKnownHeaders(knownRow) > 1 && !hasAddress(knownRow)) {
    return knownRow;
  }
  const firstDataRow = sampleRows.find(hasAddress);
  if (!firstDataRow) {
    return findMaxBy(sampleRows, countFilledCells);
  }
  // Of the rows above the data, a title has fewer cells than a header.
  const leadingRows = sampleRows.slice(0, sampleRows.indexOf(firstDataRow));
  return (
    leadingRows.find((row) => countKnownHeaders(row) > 0) ??
    leadingRows.find((row) => countFilledCells(row) >= countFilledCells(firstDataRow))
  );
}

function assertRowCount(rowCount) {
  if (rowCount === 0) {
    throw new CsvError('csv-empty', 'The file has no row below its header');
  }
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw new CsvError('csv-too-many-rows', `rowCount exceeds ${MAX_IMPORT_ROW_COUNT}`, {
      limit: MAX_IMPORT_ROW_COUNT,
    });
  }
}

function assertColumnCount(columnCount) {
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new CsvError('csv-too-many-columns', `columnCount ${columnCount} exceeds ${MAX_COLUMN_COUNT}`, {
      limit: MAX_COLUMN_COUNT,
    });
  }
}

/** Returns `{ headers, rows }`, or throws a CsvError. The headers of a file without any are empty strings. */
export function readContactTable(bytes) {
  assertCsvSize(bytes.byteLength);
  const text = decodeCsv(bytes);
  const maxRowCount = SAMPLE_ROW_COUNT + MAX_IMPORT_ROW_COUNT + 1;
  const allRows = parseCsvRows(text, { delimiter: findDelimiter(text), maxRowCount });
  if (allRows.length === 0) {
    throw new CsvError('csv-empty', 'The file has no rows');
  }
  // An unclosed quote absorbs the following rows, so they could not be reported one by one.
  const rowNumber = allRows.find(({ hasInvalidQuotes }) => hasInvalidQuotes)?.rowNumber;
  if (rowNumber) {
    throw new CsvError('csv-invalid-quotes', `Row ${rowNumber} has an unmatched quote`, { rowNumber });
  }

  const sampleRows = allRows.slice(0, SAMPLE_ROW_COUNT);
  const columnCount = Math.max(...sampleRows.map(({ cells }) => cells.length));
  assertColumnCount(columnCount);
  const headerRow = findHeaderRow(sampleRows);
  const headers = headerRow?.cells ?? Array(columnCount).fill('');
  const rows = headerRow ? allRows.slice(allRows.indexOf(headerRow) + 1) : allRows;
  assertRowCount(rows.length);
  return { headers, rows };
}

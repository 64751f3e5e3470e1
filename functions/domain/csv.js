import Papa from 'papaparse';

import { truncateText } from './truncateText.js';

export const MAX_CSV_MEGABYTES = 20;

const MAX_DISPLAYED_LENGTH = 60;

// Spreadsheets run a cell that starts with one of these. Leading apostrophes match too, so that escaping is reversible.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;
// Excel reads a file as UTF-8 only when it starts with this.
const BYTE_ORDER_MARK = '\uFEFF';

/** A file that cannot be imported. The app translates `reason` as `errors.<reason>`, with `details` as its values. */
export class CsvError extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.name = 'CsvError';
    this.details = { ...details, reason };
  }
}

export function assertCsvSize(byteCount) {
  if (byteCount > MAX_CSV_MEGABYTES * 1024 * 1024) {
    throw new CsvError('csv-too-large', `byteCount ${byteCount} exceeds ${MAX_CSV_MEGABYTES} MB`, {
      limit: MAX_CSV_MEGABYTES,
    });
  }
}

/** Returns the text of `bytes`, without a byte order mark and with LF line endings. */
export function decodeCsv(bytes) {
  let text;
  try {
    // Hermes has no TextDecoder; Expo installs one, which supports `fatal`.
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new CsvError('csv-not-utf8', `bytes is not valid UTF-8: ${error.message}`);
  }
  if (text.includes('\0')) {
    throw new CsvError('csv-not-utf8', 'bytes contains NUL, so it is not UTF-8 text');
  }
  return text.replace(/\r\n?/g, '\n');
}

function readCell(rawCell) {
  const cell = rawCell.trim();
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** Returns up to `maxRowCount` rows that are not empty, each `{ rowNumber, cells, hasInvalidQuotes }`. */
export function parseCsvRows(text, { delimiter, maxRowCount }) {
  const rows = [];
  let rowNumber = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step.
    fastMode: false,
    step({ data, errors }, parser) {
      rowNumber += 1;
      const cells = data.map(readCell);
      if (cells.some(Boolean)) {
        rows.push({ rowNumber, cells, hasInvalidQuotes: errors.length > 0 });
      }
      if (rows.length === maxRowCount) {
        parser.abort();
      }
    },
  });
  return rows;
}

export function truncateCell(cell) {
  return truncateText(cell, MAX_DISPLAYED_LENGTH);
}

/** Returns a file for `rows`, each a list of strings, in which no cell can run as a formula. */
export function formatCsv(rows) {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { quotes: true, escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

import { formatInteger, MAX_IMPORT_ROW_COUNT } from '@rigwalk/common';
import Papa from 'papaparse';
import { createValidationError } from '../../ApiError.js';
import { matchHeader } from './importAliases.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_CHARACTER_COUNT = 32_768;
// Empty rows do not count toward MAX_IMPORT_ROW_COUNT, so they need a bound of their own.
const MAX_PARSED_ROW_COUNT = 3 * MAX_IMPORT_ROW_COUNT;
// Checked before parsing, because one line can hold millions of cells.
const MAX_LINE_LENGTH = 100_000;
const OVERLONG_LINE_PATTERN = new RegExp(`^.{${MAX_LINE_LENGTH + 1}}`, 'm');
// The first four bytes of a ZIP archive (.xlsx, .ods, .numbers) and of an .xls file.
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];
// These unit_number headers are also values of a type column, so alone they do not mark a header.
const TYPE_NAME_PATTERN = /^(truck|tractor|trailer|bus|equipment)$/i;
const SAVE_AS_CSV_HINT =
  'In your spreadsheet, use Save As, choose CSV UTF-8, and import that file.';

function createFileError(message) {
  return createValidationError([{ path: 'file', message }]);
}

function hasLetterOrDigit(text) {
  return /[\p{L}\p{N}]/u.test(text);
}

function decodeFile(fileBytes) {
  if (WORKBOOK_SIGNATURES.includes(fileBytes.toString('hex', 0, 4))) {
    throw createFileError(
      `This is an Excel or other workbook, not a CSV file. ${SAVE_AS_CSV_HINT}`,
    );
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(fileBytes);
  } catch {
    throw createFileError(`This file is not UTF-8 text. ${SAVE_AS_CSV_HINT}`);
  }
}

function parseRows(text, delimiter, maxRowCount) {
  // Fast mode splits the whole text into lines before it applies `preview`.
  return Papa.parse(text, { delimiter, newline: '\n', preview: maxRowCount, fastMode: false });
}

function findNamedFields(cells) {
  const headers = cells.filter((cell) => matchHeader(cell).field);
  const isVehicleRow = headers.every((header) => TYPE_NAME_PATTERN.test(header.trim()));
  return new Set(isVehicleRow ? [] : headers.map((header) => matchHeader(header).field));
}

/**
 * The header is the row, split by the delimiter, that names the most fields. Papa Parse's own
 * delimiter detection compares row lengths, which a title or a `sep=` line makes unreliable.
 */
function findHeader(text) {
  const searchText = text.slice(0, HEADER_SEARCH_CHARACTER_COUNT);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseRows(searchText, delimiter, HEADER_SEARCH_ROW_COUNT).data.map((cells, rowIndex) => ({
      delimiter,
      rowIndex,
      cells,
      fields: findNamedFields(cells),
    })),
  );
  const [header] = candidates.sort(
    (first, second) =>
      second.fields.size - first.fields.size || second.cells.length - first.cells.length,
  );
  if (!header.fields.has('unit_number')) {
    throw createFileError(
      'This file has no unit number column. Put the heading "Unit Number" above that column.',
    );
  }
  return header;
}

/**
 * Returns `{ header, rows }` for a CSV or TSV file, without its title and empty rows. The header
 * and each row are `{ rowNumber, cells }`, numbered as a spreadsheet numbers them.
 */
export default function readImportTable(fileBytes) {
  // With millions of lines, split and join are several times faster than replace.
  const text = decodeFile(fileBytes).split(/\r\n?/).join('\n');
  if (!hasLetterOrDigit(text)) {
    throw createFileError('This file is empty. Choose the file that lists your vehicles.');
  }
  if (OVERLONG_LINE_PATTERN.test(text)) {
    throw createFileError(
      `This file has a row of more than ${formatInteger(MAX_LINE_LENGTH)} characters. Put each vehicle on its own row.`,
    );
  }

  const header = findHeader(text);
  const { data, errors, meta } = parseRows(text, header.delimiter, MAX_PARSED_ROW_COUNT);
  // An unmatched quote merges the rows that follow it, so no later row can be trusted.
  if (errors.length > 0) {
    throw createFileError(
      `Row ${errors[0].row + 1} has a misplaced or unclosed quotation mark ("). Remove it and import the file again.`,
    );
  }

  const rows = data
    .map((cells, rowIndex) => ({ rowNumber: rowIndex + 1, cells }))
    .slice(header.rowIndex + 1)
    .filter((row) => row.cells.some(hasLetterOrDigit));
  if (rows.length > MAX_IMPORT_ROW_COUNT || hasLetterOrDigit(text.slice(meta.cursor))) {
    throw createFileError(
      `This file has more than ${formatInteger(MAX_IMPORT_ROW_COUNT)} rows. Split it into smaller files.`,
    );
  }
  if (rows.length === 0) {
    throw createFileError('This file has no vehicles. Add a row for each one below the headings.');
  }
  return { header: { rowNumber: header.rowIndex + 1, cells: header.cells }, rows };
}

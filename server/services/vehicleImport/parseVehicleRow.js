import { VEHICLE_TYPE } from '@rigwalk/common';
import { matchHeader } from './importAliases.js';
import { normalizeCell, parseCell, quoteCell } from './importCells.js';

// defaultValue replaces a blank or invalid cell, and defaultText says so in the warning.
const OPTIONAL_FIELDS = [
  { field: 'make', label: 'Make', defaultValue: 'Unknown', defaultText: 'set to Unknown' },
  { field: 'model', label: 'Model', defaultValue: null, defaultText: 'left empty' },
  { field: 'year', label: 'Year', defaultValue: null, defaultText: 'left empty' },
  { field: 'vin', label: 'VIN', defaultValue: null, defaultText: 'left empty' },
  { field: 'plate', label: 'Plate', defaultValue: null, defaultText: 'left empty' },
  {
    field: 'vehicle_type',
    label: 'Type',
    defaultValue: VEHICLE_TYPE.OTHER,
    defaultText: 'set to Other',
  },
  { field: 'current_mileage', label: 'Mileage', defaultValue: 0, defaultText: 'left empty' },
];

// A group heading or a total has none of these.
const DESCRIPTION_FIELDS = ['make', 'model', 'year', 'vin', 'plate', 'vehicle_type'];

// The first cell of a row that a report adds below or between its vehicles.
const FOOTER_PATTERNS = [
  /\b(sub)?totals?( (vehicles|units|fleet|count|miles|mileage))?($|:| \(?\d| for )/i,
  /^\(?[\d,]+ (vehicles|units|rows|records)\b/i,
  /^(page \d|(average|end of report|generated|printed|exported)\b)/i,
  /^(source|notes?|(record )?count):/i,
];

// Case-sensitive, because "KM" can be a driver's initials.
const KILOMETER_CELL_PATTERN = /^[Kk](m|ilomet(er|re)s)$/;

function isFooter(text) {
  return FOOTER_PATTERNS.some((pattern) => pattern.test(text));
}

function isRepeatedHeader(cells, columnIndexes) {
  return Object.entries(columnIndexes).every(
    ([field, index]) => matchHeader(normalizeCell(cells[index])).field === field,
  );
}

function isMileageSplit(cells, { current_mileage: mileageIndex }) {
  return /^ ?\d{1,3},\d{3}$/.test(`${cells[mileageIndex]},${cells[mileageIndex + 1]}`);
}

/** An unquoted delimiter, as in 120,450, moves every later value of its row one column right. */
function hasShiftedCells(cells, { columnCount, columnIndexes }) {
  const extraCells = cells.slice(columnCount);
  return (
    extraCells.some((cell) => cell.trim()) ||
    (extraCells.length > 0 && isMileageSplit(cells, columnIndexes))
  );
}

/** Returns the normalized text of each field that has a column. A mileage includes its unit. */
function readFieldTexts(cells, columnIndexes) {
  const { mileage_unit, ...texts } = Object.fromEntries(
    Object.entries(columnIndexes).map(([field, index]) => [field, normalizeCell(cells[index])]),
  );
  const unitText = mileage_unit ?? cells.find((cell) => KILOMETER_CELL_PATTERN.test(cell));
  if (texts.current_mileage && unitText) {
    texts.current_mileage += ` ${unitText}`;
  }
  return texts;
}

function isPossibleHeading(texts) {
  return !/\d/.test(texts.unit_number) && DESCRIPTION_FIELDS.every((field) => !texts[field]);
}

function parseOptionalFields(texts) {
  const fields = {};
  const warnings = [];
  for (const { field, label, defaultValue, defaultText } of OPTIONAL_FIELDS) {
    const text = texts[field];
    const { value, problem } = text ? parseCell(field, text) : {};
    fields[field] = value ?? defaultValue;
    if (problem) {
      warnings.push(`${label} ${quoteCell(text)} ${problem}, so it is ${defaultText}.`);
    }
  }
  return { fields, warnings };
}

function parseVehicle(cells, columnIndexes) {
  const texts = readFieldTexts(cells, columnIndexes);
  const unitText = texts.unit_number;
  if (!unitText) {
    return { error: 'The unit number is missing.' };
  }
  const { value, problem } = parseCell('unit_number', unitText);
  if (problem) {
    return { error: `Unit number ${quoteCell(unitText)} ${problem}.` };
  }
  const { fields, warnings } = parseOptionalFields(texts);
  if (isPossibleHeading(texts)) {
    warnings.push(
      `${quoteCell(unitText)} is read as a unit number. If it is a heading or total, remove this row.`,
    );
  }
  return { vehicle: { unit_number: value, ...fields }, warnings };
}

/** Only the first cell of a shifted row is certain to be in its column. */
function parseShiftedRow(cells, columnIndexes) {
  const cause = 'This row has more cells than the heading row';
  const fix = 'Put quotation marks around a value that contains a comma or semicolon.';
  if (columnIndexes.unit_number > 0) {
    return { error: `${cause}, so its unit number is not certain. ${fix}` };
  }
  return {
    ...parseVehicle(cells.slice(0, 1), columnIndexes),
    warnings: [`${cause}, so only its unit number is used. ${fix}`],
  };
}

/**
 * Returns `{ vehicle?, error?, warnings? }` for the cells of one non-empty row.
 * layout is `{ columnIndexes, columnCount, expectedCellCount }`.
 */
export default function parseVehicleRow(cells, layout) {
  const { columnIndexes, expectedCellCount } = layout;
  const firstText = normalizeCell(cells.find((cell) => cell.trim()));
  const unitText = normalizeCell(cells[columnIndexes.unit_number]);

  if (isFooter(firstText) || isFooter(unitText)) {
    return {
      warnings: [`This row is a total or footer (${quoteCell(firstText)}), so it is ignored.`],
    };
  }
  if (isRepeatedHeader(cells, columnIndexes)) {
    return { warnings: ['This row repeats the column headings, so it is ignored.'] };
  }
  if (hasShiftedCells(cells, layout)) {
    return parseShiftedRow(cells, columnIndexes);
  }

  const result = parseVehicle(cells, columnIndexes);
  if (result.vehicle && cells.length > expectedCellCount) {
    result.warnings.push(
      'This row ends with an extra empty cell. Check that its values are in the right columns.',
    );
  }
  if (result.vehicle && isMileageSplit(cells, columnIndexes)) {
    result.warnings.push(
      'A comma may have split this mileage into two cells. If so, write it without the comma.',
    );
  }
  return result;
}

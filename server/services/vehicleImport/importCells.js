import {
  formatInteger,
  getMaxVehicleYear,
  MAX_MILEAGE,
  mileageSchema,
  MIN_VEHICLE_YEAR,
  parseTypedInteger,
  vehicleFields,
  VIN_LENGTH,
} from '@rigwalk/common';
import { findVehicleType } from './importAliases.js';

const MAX_QUOTED_LENGTH = 40;
// Placeholders that people and programs write for "no value".
const MISSING_VALUE_PATTERN = /^([-–—?]+|n\/a|nan|null|none)$/i;
const SPREADSHEET_ERROR_PATTERN = /^#(#+|n\/a|name\?|(ref|value|num|null|div\/0)!)$/i;
// A spreadsheet saves a long number as "1.2E+5", which loses its last digits.
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
// A spreadsheet reads the unit numbers 12-5 and 1-35 as dates, and saves "5-Dec" and "Jan-35".
const MONTH_NAMES = 'Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec';
const SHORT_DATE_PATTERN = new RegExp(`^(\\d\\d?-(${MONTH_NAMES})|(${MONTH_NAMES})-\\d\\d)$`);
// In "120.450" and "120,45", the locale decides whether the separator starts a fraction.
const AMBIGUOUS_SEPARATOR_PATTERN = /^\d{1,3}\.\d{3}\b|,\d\d?$/;
const NON_MILE_UNIT_PATTERN = /\d ?(kms?|kilomet(er|re)s?|hrs?|hours?)$/i;

/** Returns text in quotation marks, shortened for a message. */
export function quoteCell(text) {
  const isTruncated = text.length > MAX_QUOTED_LENGTH;
  return `"${text.slice(0, MAX_QUOTED_LENGTH)}${isTruncated ? '…' : ''}"`;
}

/** Returns the text of a cell without the `="007"` or `'007` that protects leading zeros. */
export function normalizeCell(cell = '') {
  const text = cell
    .trim()
    .replace(/^=?"(.*)"$/, '$1')
    .replace(/^'(\d+)$/, '$1')
    .replace(/\p{Cf}/gu, '')
    .replace(/[^\S\n]+/g, ' ')
    .normalize();
  return MISSING_VALUE_PATTERN.test(text) ? '' : text;
}

function parseWholePart(text) {
  return parseTypedInteger(text.replace(/\.\d+$/, ''));
}

function parseWithSchema(schema, value, problem) {
  const result = schema.safeParse(value);
  if (result.success) {
    return { value: result.data };
  }
  return { problem: problem ?? `is not valid (${result.error.issues[0].message.toLowerCase()})` };
}

function parseYear(text) {
  const problem = `is not a four-digit year from ${MIN_VEHICLE_YEAR} to ${getMaxVehicleYear()}`;
  return parseWithSchema(vehicleFields.year, parseWholePart(text), problem);
}

function parseVin(text) {
  const problem = `does not have ${VIN_LENGTH} letters and digits`;
  return parseWithSchema(vehicleFields.vin, text.replace(/[ -]/g, ''), problem);
}

function parseMileage(text) {
  if (NON_MILE_UNIT_PATTERN.test(text)) {
    return { problem: 'is not in miles' };
  }
  const numberText = text.replace(/ ?(mi\.?|miles?)$/i, '');
  if (AMBIGUOUS_SEPARATOR_PATTERN.test(numberText)) {
    return { problem: 'has an unclear period or comma (write whole miles with digits only)' };
  }
  const problem = `is not a number of miles from 0 to ${formatInteger(MAX_MILEAGE)}`;
  return parseWithSchema(mileageSchema, parseWholePart(numberText), problem);
}

function parseVehicleType(text) {
  return parseWithSchema(vehicleFields.vehicle_type, findVehicleType(text), 'is not a known type');
}

const FIELD_PARSERS = {
  year: parseYear,
  vin: parseVin,
  current_mileage: parseMileage,
  vehicle_type: parseVehicleType,
};

/**
 * Parses the normalized, non-empty text of a vehicle field. Returns `{ value }`, or `{ problem }`
 * with a phrase that follows the quoted text in a message.
 */
export function parseCell(field, text) {
  if (text.includes('\n')) {
    return { problem: 'is on more than one line (remove the line break or quotation mark)' };
  }
  if (SPREADSHEET_ERROR_PATTERN.test(text)) {
    return { problem: 'is a spreadsheet error' };
  }
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    return { problem: 'was shortened by a spreadsheet (format the column as Text and retype it)' };
  }
  if (SHORT_DATE_PATTERN.test(text)) {
    return { problem: 'was turned into a date (format the column as Text and retype it)' };
  }
  return FIELD_PARSERS[field]?.(text) ?? parseWithSchema(vehicleFields[field], text);
}

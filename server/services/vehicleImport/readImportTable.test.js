import { MAX_IMPORT_ROW_COUNT } from '@rigwalk/common';
import readImportTable from './readImportTable.js';

function readRows(content) {
  return readImportTable(Buffer.from(content)).rows;
}

function matchFileError(pattern) {
  return expect.objectContaining({
    status: 422,
    fieldErrors: [{ path: 'file', message: expect.stringMatching(pattern) }],
  });
}

test.each([
  ['commas', 'Unit,Make\n101,Ford\n'],
  ['semicolons', 'Unit;Make\n101;Ford\n'],
  ['tabs', 'Unit\tMake\n101\tFord\n'],
  ['a byte order mark', '\uFEFF"Unit","Make"\n"101","Ford"'],
  ['mixed line endings', 'Unit,Make\r101,Ford\r\n\n'],
  ['a sep= line', 'sep=;\nUnit;Make\n101;Ford\n'],
  ['a title that contains another delimiter', 'Acme, Inc., fleet\n\nUnit;Make\n101;Ford\n'],
  ['a title that is a header alias', 'Equipment,\nUnit,Make\n101,Ford\n'],
  ['empty rows', '\nUnit,Make\n,\n101,Ford\n  \n,,,\n'],
  ['a rule below the header', 'Unit,Make\n----,----\n101,Ford\n'],
  ['more trailing empty rows than the row limit', `Unit,Make\n101,Ford\n${',\n'.repeat(100_000)}`],
])('reads a file with %s', (description, content) => {
  expect(readRows(content).map((row) => row.cells)).toEqual([['101', 'Ford']]);
});

test('detects the delimiter of a header that names one field', () => {
  expect(readRows('Unit;;\n101;;\n')[0].cells).toEqual(['101', '', '']);
});

test('counts title rows and empty rows in rowNumber', () => {
  expect(readRows('Fleet list\n\nUnit,Make\n\n101,Ford\n')[0].rowNumber).toBe(5);
});

test('counts a cell with line breaks as one row', () => {
  expect(readRows('Unit,Notes\n101,"one\ntwo"\n102,\n')[1].rowNumber).toBe(3);
});

test('accepts MAX_IMPORT_ROW_COUNT rows with an empty row after each', () => {
  expect(readRows(`Unit\n${'1\n\n'.repeat(MAX_IMPORT_ROW_COUNT)}`)).toHaveLength(
    MAX_IMPORT_ROW_COUNT,
  );
});

test.each([
  ['an empty file', '', /empty/],
  ['Windows-1252 text', Buffer.from('Unit,Make\n1,Citroën\n', 'latin1'), /not UTF-8.*CSV UTF-8/],
  ['UTF-16 text', Buffer.from('\uFEFFUnit\n1\n', 'utf16le'), /not UTF-8/],
  ['an .xlsx workbook', Buffer.from('504b03041400', 'hex'), /workbook.*CSV UTF-8/],
  ['an .xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /workbook/],
  ['a file with no unit column', 'Vehicle\nMake,Model\nFord,F-150\n', /no unit number column/],
  ['a file with no header', '101,Truck,Ford\n102,Van,Ford\n', /no unit number column/],
  ['a header without rows', 'Unit,Make\n', /no vehicles/],
  ['an unclosed quote', 'Unit,Make\n101,Ford\n102,"Ram\n103,GMC\n', /Row 3 .*quotation mark/],
  ['text after a closing quote', 'Unit,Make\n101,"Big" Red\n102,"Ram"\n', /Row 2 .*quotation mark/],
  ['a row of 100,001 characters', `Unit\n1${','.repeat(100_000)}`, /100,000 characters/],
  ['one row over the limit', `Unit\n${'1\n'.repeat(MAX_IMPORT_ROW_COUNT + 1)}`, /20,000 rows/],
  ['a row that follows 100,000 empty rows', `Unit\n${'\n'.repeat(100_000)}101\n`, /20,000 rows/],
])('rejects %s and names the cause', (description, content, expectedPattern) => {
  expect(() => readRows(content)).toThrow(matchFileError(expectedPattern));
});

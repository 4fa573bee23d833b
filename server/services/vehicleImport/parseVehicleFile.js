import { setImmediate } from 'node:timers/promises';
import { matchHeader } from './importAliases.js';
import { quoteCell } from './importCells.js';
import parseVehicleRow from './parseVehicleRow.js';
import readImportTable from './readImportTable.js';

const ROWS_PER_EVENT_LOOP_TURN = 200;
const NON_MILE_SUBHEADER_PATTERN = /^\W*(kms?|kilomet(er|re)s?|hrs?|hours?)\W*$/i;

/** Assigns at most one column to each field. Returns `{ columns, columnIndexes, warnings }`. */
function mapColumns({ rowNumber, cells }, nextRow) {
  const columns = cells.map((cell) => ({ header: cell.trim(), field: null }));
  const columnIndexes = {};
  const warnings = [];
  const describeColumn = (index) => `${quoteCell(columns[index].header)} (column ${index + 1})`;

  const matches = cells
    .map((cell, index) => ({ index, ...matchHeader(cell) }))
    .filter((match) => match.field)
    .sort((first, second) => first.aliasIndex - second.aliasIndex);
  for (const { index, field } of matches) {
    if (field === 'current_mileage' && NON_MILE_SUBHEADER_PATTERN.test(nextRow.cells[index])) {
      warnings.push({
        row_number: nextRow.rowNumber,
        message: `${describeColumn(index)} is ignored, because it is not in miles.`,
      });
    } else if (field in columnIndexes) {
      warnings.push({
        row_number: rowNumber,
        message: `${describeColumn(index)} is ignored, because ${describeColumn(columnIndexes[field])} fills the same field.`,
      });
    } else {
      columns[index].field = field;
      columnIndexes[field] = index;
    }
  }
  return { columns: columns.filter((column) => column.header), columnIndexes, warnings };
}

/** Some programs end every row but the header with a delimiter, which adds one empty cell. */
function getExpectedCellCount(header, rows) {
  const hasTrailingDelimiters = rows.every((row) => row.cells.length > header.cells.length);
  return header.cells.length + (hasTrailingDelimiters ? 1 : 0);
}

/**
 * Returns `{ columns, vehicles, duplicateCount, errors, warnings }`. vehicles holds the first row
 * of each unit number, with its row_number. A problem with the whole file throws a 422 ApiError.
 */
export default async function parseVehicleFile(fileBytes) {
  const { header, rows } = readImportTable(fileBytes);
  const { columns, columnIndexes, warnings } = mapColumns(header, rows[0]);
  const layout = {
    columnIndexes,
    columnCount: header.cells.length,
    expectedCellCount: getExpectedCellCount(header, rows),
  };
  const vehiclesByUnitNumber = new Map();
  const errors = [];
  let duplicateCount = 0;

  for (const [rowIndex, { rowNumber, cells }] of rows.entries()) {
    if (rowIndex % ROWS_PER_EVENT_LOOP_TURN === 0) {
      await setImmediate();
    }
    const createEntry = (message) => ({ row_number: rowNumber, message });
    const { vehicle, error, warnings: rowWarnings } = parseVehicleRow(cells, layout);
    const unitNumberKey = vehicle?.unit_number.toLowerCase();
    const original = vehiclesByUnitNumber.get(unitNumberKey);

    if (error) {
      errors.push(createEntry(error));
    } else if (original) {
      duplicateCount += 1;
      warnings.push(
        createEntry(
          `Unit number ${quoteCell(vehicle.unit_number)} is also on row ${original.row_number}, so this row is skipped.`,
        ),
      );
    } else {
      warnings.push(...rowWarnings.map(createEntry));
      if (vehicle) {
        vehiclesByUnitNumber.set(unitNumberKey, { row_number: rowNumber, ...vehicle });
      }
    }
  }

  return {
    columns,
    vehicles: [...vehiclesByUnitNumber.values()],
    duplicateCount,
    errors,
    warnings,
  };
}

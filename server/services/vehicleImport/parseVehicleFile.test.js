import { vehicleCreationSchema } from '@rigwalk/common';
import fc from 'fast-check';
import Papa from 'papaparse';
import parseVehicleFile from './parseVehicleFile.js';

function parseLines(...lines) {
  return parseVehicleFile(Buffer.from(lines.join('\n')));
}

function matchEntry(rowNumber, pattern) {
  return { row_number: rowNumber, message: expect.stringMatching(pattern) };
}

describe('columns', () => {
  test.each([
    ['Unit', 'unit_number'],
    ['Unit #', 'unit_number'],
    ['UNIT_NUMBER', 'unit_number'],
    ['Unit No.', 'unit_number'],
    ['Vehicle Number', 'unit_number'],
    ['Vehicle ID', 'unit_number'],
    ['EquipID', 'unit_number'],
    ['Plate', 'plate'],
    ['License#', 'plate'],
    ['License Plate', 'plate'],
    ['Odometer', 'current_mileage'],
    ['Current Odometer', 'current_mileage'],
    ['Mileage', 'current_mileage'],
    ['Type', 'vehicle_type'],
    ['vehicle-type', 'vehicle_type'],
    ['Odometer (km)', null],
    ['Replacement Year', null],
    ['constructor', null],
  ])('maps the header %s to %s', async (header, field) => {
    const { columns } = await parseLines(`${header},Vehicle Name`, '1,1');

    expect(columns[0]).toEqual({ header, field });
  });

  test('reads the more specific of two columns for one field, with a warning', async () => {
    const result = await parseLines('Vehicle ID,Unit Number', '88213,101');

    expect(result.vehicles[0].unit_number).toBe('101');
    expect(result.warnings).toEqual([matchEntry(1, /"Vehicle ID" \(column 1\) is ignored/)]);
  });

  test.each([
    ['Fleet Number', 'Vehicle'],
    ['Asset ID', 'Vehicle'],
    ['Vehicle Number', 'Unit'],
    ['Unit', 'Vehicle ID'],
  ])('reads the unit number from %s, not from %s', async (expectedHeader, otherHeader) => {
    const { vehicles } = await parseLines(`${otherHeader},${expectedHeader}`, '2019 Ford,101');

    expect(vehicles[0].unit_number).toBe('101');
  });
});

describe('cells', () => {
  test.each([
    ['Mileage', '120,450', { current_mileage: 120450 }],
    ['Mileage', '120\u00A0450 mi', { current_mileage: 120450 }],
    ['Mileage', '120450.7', { current_mileage: 120450 }],
    ['Mileage', 'N/A', { current_mileage: 0 }],
    ['Year', '2019.0', { year: 2019 }],
    ['VIN', ' 1ftfw1e55 nfa12345', { vin: '1FTFW1E55NFA12345' }],
    ['Make', '', { make: 'Unknown' }],
    ['Type', '', { vehicle_type: 'other' }],
    ['Type', 'Semi', { vehicle_type: 'tractor' }],
    ['Type', 'straight_truck', { vehicle_type: 'straight_truck' }],
    ['Type', 'BOX TRUCK', { vehicle_type: 'straight_truck' }],
    ['Type', 'Cargo van', { vehicle_type: 'van' }],
    ['Type', 'Pick-up', { vehicle_type: 'pickup' }],
    ['Type', 'Sedan', { vehicle_type: 'car' }],
    ['Type', 'Reefer', { vehicle_type: 'trailer' }],
  ])('reads %s "%s" as %j', async (header, cell, expectedFields) => {
    const result = await parseLines(`Unit,${header}`, `101,"${cell}"`);

    expect(result).toMatchObject({ vehicles: [expectedFields], warnings: [] });
  });

  test.each([
    ['Year', '0', { year: null }],
    ['Year', '1975', { year: null }],
    ['Year', '19', { year: null }],
    ['VIN', '12345', { vin: null }],
    ['Plate', '1.23E+11', { plate: null }],
    ['Mileage', '-5', { current_mileage: 0 }],
    ['Mileage', '2000001', { current_mileage: 0 }],
    ['Make', '#N/A', { make: 'Unknown' }],
    ['Make', 'Ford\n102,Ram', { make: 'Unknown' }],
    ['Type', 'Truck', { vehicle_type: 'other' }],
  ])('replaces %s %j with %j and warns', async (header, cell, expectedFields) => {
    const result = await parseLines(`Unit,${header}`, `101,"${cell}"`);

    expect(result).toMatchObject({
      vehicles: [expectedFields],
      warnings: [{ row_number: 2, message: expect.stringContaining(`${header} "${cell}"`) }],
    });
  });

  test.each([
    ['120.450', /period or comma/],
    ['1.045.200', /period or comma/],
    ['1204,5', /period or comma/],
    ['120450 km', /not in miles/],
  ])('leaves the mileage %s empty and names the cause', async (cell, expectedPattern) => {
    const result = await parseLines('Unit;Mileage', `101;${cell}`);

    expect(result).toMatchObject({
      vehicles: [{ current_mileage: 0 }],
      warnings: [matchEntry(2, expectedPattern)],
    });
  });

  test.each([
    ['mi', 900],
    ['', 900],
    ['km', 0],
    ['Hours', 0],
  ])('reads the odometer 900 with the unit "%s" as %i miles', async (unit, expectedMileage) => {
    const { vehicles } = await parseLines('Unit,Odometer,Odometer Unit', `101,900,${unit}`);

    expect(vehicles[0].current_mileage).toBe(expectedMileage);
  });

  test.each(['01035', ' 01035 ', '="01035"', "'01035", '\u200B01035'])(
    'keeps the leading zero of the unit number %j',
    async (cell) => {
      const { vehicles } = await parseLines('Unit', cell);

      expect(vehicles[0].unit_number).toBe('01035');
    },
  );

  test.each([
    ['', /missing/],
    ['#REF!', /spreadsheet error/],
    ['1.2E+5', /shortened by a spreadsheet/],
    ['5-Dec', /turned into a date/],
    ['Jan-35', /turned into a date/],
    ['A'.repeat(21), /20 characters or fewer/],
    ['10\0', /unsupported character/],
  ])('rejects a row with the unit number %j', async (cell, expectedPattern) => {
    const result = await parseLines('Unit,Make', `${cell},Ford`);

    expect(result).toMatchObject({ vehicles: [], errors: [matchEntry(2, expectedPattern)] });
  });
});

describe('rows', () => {
  test('keeps the first row of a unit number that repeats in another case', async () => {
    const result = await parseLines('Unit,Make', 'T-1,Ford', 't-1,Ram');

    expect(result).toMatchObject({
      vehicles: [{ make: 'Ford' }],
      duplicateCount: 1,
      warnings: [matchEntry(3, /also on row 2/)],
    });
  });

  test.each([
    'Unit,Mileage',
    'Total,900',
    'Grand total:,900',
    'Yard 2 Total,900',
    'Total (1),900',
    'Record Count: 1',
    '1 vehicles,',
    'Page 1 of 2',
    'End of report',
  ])('ignores the row "%s" with a warning', async (line) => {
    const result = await parseLines('Unit,Mileage', '101,900', line);

    expect(result).toMatchObject({
      vehicles: [{ unit_number: '101' }],
      warnings: [matchEntry(3, /ignored/)],
    });
  });

  test('warns about a row that may be a group heading', async () => {
    const { warnings } = await parseLines('Unit,Make', 'North Yard,', '101,', 'Big Red,Mack');

    expect(warnings).toEqual([matchEntry(2, /If it is a heading/)]);
  });

  test.each(['101,120,450,ABC123', '101,120,450,'])(
    'uses only the unit number of the shifted row "%s"',
    async (line) => {
      const result = await parseLines('Unit,Mileage,Plate', line);

      expect(result).toMatchObject({
        vehicles: [{ unit_number: '101', current_mileage: 0, plate: null }],
        warnings: [matchEntry(2, /more cells than the heading row/)],
      });
    },
  );

  test('rejects a shifted row whose unit number is not in the first column', async () => {
    const result = await parseLines('Make,Unit', 'Acme, Inc.,101');

    expect(result).toMatchObject({ vehicles: [], errors: [matchEntry(2, /more cells/)] });
  });

  test('accepts a delimiter at the end of every row', async () => {
    const { warnings } = await parseLines('Unit,Make', '101,Ford,', '102,Ram,');

    expect(warnings).toEqual([]);
  });

  test('warns about an extra empty cell that other rows do not have', async () => {
    const { warnings } = await parseLines('Unit,Make,Model', '101,Ford,F-150', '102,Acme, Inc.,');

    expect(warnings).toEqual([matchEntry(3, /extra empty cell/)]);
  });

  test('returns only vehicles that the vehicle form would accept', async () => {
    const header = ['Unit', 'Make', 'Model', 'Year', 'VIN', 'Plate', 'Type', 'Mileage'];
    const cell = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.double().map(String),
      fc.nat().map(String),
    );
    const row = fc.array(cell, { minLength: 1, maxLength: header.length + 1 });

    const property = fc.asyncProperty(fc.array(row), async (rows) => {
      const { vehicles } = await parseLines(Papa.unparse([header, ['101'], ...rows]));

      expect(vehicleCreationSchema.array().safeParse(vehicles).error).toBeUndefined();
    });

    await fc.assert(property, { seed: 1 });
  });
});

test.each([
  ['101,120450,km', /not in miles/],
  ['101,120,450', /may have split this mileage/],
])(
  'warns when an ignored column changes the meaning of the mileage in %s',
  async (line, expectedPattern) => {
    const { warnings } = await parseLines('Vehicle ID,Odometer,Notes', line);

    expect(warnings).toEqual([matchEntry(2, expectedPattern)]);
  },
);

test('ignores a mileage column that a second header row marks as kilometers', async () => {
  const { vehicles, warnings } = await parseLines('Unit,Odometer', ',(km)', '101,120450');

  expect(vehicles).toMatchObject([{ unit_number: '101', current_mileage: 0 }]);
  expect(warnings).toEqual([matchEntry(2, /not in miles/)]);
});

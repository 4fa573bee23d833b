import { VEHICLE_TYPE } from '@rigwalk/common';

const VEHICLE_NOUNS = ['Vehicle', 'Truck', 'Tractor', 'Bus', 'Equipment', 'Equip', 'Asset'];

// When two columns name one field, the column with the earlier alias is read.
const HEADER_ALIASES = {
  unit_number: [
    'Unit Number',
    'Unit ID',
    'Vehicle Number',
    'Fleet Number',
    'Truck Number',
    'Tractor Number',
    'Bus Number',
    'Unit',
    'Equipment Number',
    'Equip Number',
    'Asset Number',
    ...VEHICLE_NOUNS.map((noun) => `${noun} ID`),
    ...VEHICLE_NOUNS,
    'Trailer Number',
    'Trailer ID',
    'Trailer',
    'Vehicle Name',
  ],
  make: ['Make', 'Vehicle Make', 'Manufacturer'],
  model: ['Model', 'Vehicle Model'],
  year: ['Model Year', 'Vehicle Year', 'Year', 'Yr'],
  vin: ['VIN', 'VIN Number', 'VIN/SN', 'Vehicle Identification Number'],
  plate: [
    'License Plate',
    'License Plate Number',
    'Licence Plate',
    'Plate',
    'Plate Number',
    'License',
    'License Number',
    'Lic Plate',
  ],
  vehicle_type: ['Vehicle Type', 'Unit Type', 'Equipment Type', 'Asset Type', 'Body Type', 'Type'],
  current_mileage: [
    'Current Odometer',
    'Current Mileage',
    'Odometer',
    'Odometer Reading',
    'Odometer (mi)',
    'Odometer (miles)',
    'Mileage',
    'Miles',
  ],
  mileage_unit: ['Odometer Unit', 'Odometer Units', 'Mileage Unit', 'Meter Unit', 'Meter Units'],
};

// "Truck", "Flatbed" and "Tanker" are absent because each names more than one type.
const VEHICLE_TYPE_ALIASES = {
  [VEHICLE_TYPE.TRACTOR]: [
    'Tractor',
    'Semi',
    'Semi truck',
    'Semi tractor',
    'Truck tractor',
    'Day cab',
    'Sleeper',
  ],
  [VEHICLE_TYPE.STRAIGHT_TRUCK]: ['Straight truck', 'Box truck', 'Dump truck', 'Flatbed truck'],
  [VEHICLE_TYPE.VAN]: ['Van', 'Cargo van', 'Passenger van', 'Step van', 'Minivan', 'Sprinter'],
  [VEHICLE_TYPE.PICKUP]: ['Pickup', 'Pickup truck'],
  [VEHICLE_TYPE.BUS]: ['Bus', 'School bus', 'Transit bus', 'Shuttle bus', 'Coach', 'Motorcoach'],
  [VEHICLE_TYPE.CAR]: ['Car', 'Passenger car', 'Automobile', 'Sedan', 'Hatchback', 'SUV'],
  [VEHICLE_TYPE.TRAILER]: [
    'Trailer',
    'Semi trailer',
    'Dry van',
    'Reefer',
    'Reefer trailer',
    'Flatbed trailer',
    'Lowboy',
  ],
  [VEHICLE_TYPE.OTHER]: ['Other'],
};

/** Removes case, spaces and punctuation, and spells a final "#", "No." or "Num" as "number". */
function normalizeName(name) {
  return name
    .toLowerCase()
    .replace(/[^\p{L}\p{N}#]/gu, '')
    .replace(/(#|no|num|nbr)$/, 'number');
}

function indexAliases(aliasesByValue) {
  return new Map(
    Object.entries(aliasesByValue).flatMap(([value, aliases]) =>
      aliases.map((alias, aliasIndex) => [normalizeName(alias), { value, aliasIndex }]),
    ),
  );
}

const HEADER_INDEX = indexAliases(HEADER_ALIASES);
const VEHICLE_TYPE_INDEX = indexAliases(VEHICLE_TYPE_ALIASES);

/** Returns `{ field, aliasIndex }`. field is null when header is not a known alias. */
export function matchHeader(header) {
  const match = HEADER_INDEX.get(normalizeName(header));
  return { field: match?.value ?? null, aliasIndex: match?.aliasIndex };
}

export function findVehicleType(typeName) {
  return VEHICLE_TYPE_INDEX.get(normalizeName(typeName))?.value;
}

import { createStandardItems, VEHICLE_TYPE } from '@rigwalk/common';

const { TRACTOR, TRAILER, STRAIGHT_TRUCK, VAN } = VEHICLE_TYPE;

export const ORGANIZATION = { name: 'Demo Freight', usdot_number: '99999901' };

export const VEHICLES = [
  ['98', TRACTOR, 2014, 'International', 'ProStar', '3HSDJAPR', 912_340],
  ['101', TRACTOR, 2022, 'Freightliner', 'Cascadia', '3AKJHHDR', 318_420],
  ['102', TRACTOR, 2021, 'Kenworth', 'T680', '1XKYD49X', 402_115],
  ['103', TRACTOR, 2019, 'Peterbilt', '579', '1XPBD49X', 561_870],
  ['104', TRACTOR, 2024, 'Volvo', 'VNL 760', '4V4NC9EH', 114_260],
  ['211', STRAIGHT_TRUCK, 2020, 'Freightliner', 'M2 106', '3ALACWFC', 148_930],
  ['212', STRAIGHT_TRUCK, 2023, 'Isuzu', 'NPR-HD', '54DC4W1D', 52_610],
  ['213', STRAIGHT_TRUCK, 2018, 'Hino', '268', '5PVNJ8JV', 187_450],
  ['305', VAN, 2023, 'Ford', 'Transit 250', '1FTBR1C8', 61_380],
  ['306', VAN, 2022, 'Mercedes-Benz', 'Sprinter 2500', 'W1Y4ECHY', 83_720],
  ['307', VAN, 2020, 'Ram', 'ProMaster 2500', '3C6TRVDG', 118_050],
  ['T-18', TRAILER, 2019, 'Great Dane', 'Champion', '1GRAP062', 0],
  ['T-21', TRAILER, 2021, 'Wabash', 'DuraPlate', '1JJV532D', 0],
  ['T-22', TRAILER, 2021, 'Utility', '4000D-X', '1UYVS253', 0],
  ['T-24', TRAILER, 2023, 'Wabash', 'DuraPlate HD', '1JJV532D', 0],
].map(([unit_number, vehicle_type, year, make, model, vinPrefix, current_mileage]) => ({
  unit_number,
  vehicle_type,
  year,
  make,
  model,
  vinPrefix,
  current_mileage,
}));

export const ARCHIVED_UNIT_NUMBER = '98';

export const MILEAGE_CORRECTION = {
  unitNumber: '213',
  mileage: 178_450,
  reason: 'Two digits were swapped when the truck was added. Checked against the dash.',
};

export const CUSTOM_TEMPLATE = {
  name: 'Box truck with liftgate',
  vehicle_type: STRAIGHT_TRUCK,
  is_default: true,
  items: [
    ...createStandardItems(STRAIGHT_TRUCK),
    { section: 'Box', label: 'Liftgate', required: true },
    { section: 'Box', label: 'Roll-up door', required: true },
    { section: 'Box', label: 'Straps and pallet jack', required: false },
  ],
};

/**
 * One shift for each of DRIVER_ACCOUNTS. A driver takes the first entry of unitRotation today, the
 * second one workday earlier, and so on. The two drivers of trailers T-18 and T-21 swap them daily.
 */
export const SHIFTS = [
  {
    startHour: 4,
    dailyMiles: 430,
    unitRotation: [
      ['101', 'T-18'],
      ['101', 'T-21'],
    ],
  },
  {
    startHour: 3,
    dailyMiles: 470,
    unitRotation: [
      ['102', 'T-21'],
      ['103', 'T-18'],
    ],
  },
  {
    startHour: 5,
    dailyMiles: 360,
    unitRotation: [
      ['104', 'T-24'],
      ['104', 'T-22'],
    ],
  },
  { startHour: 6, dailyMiles: 140, unitRotation: [['211'], ['212']] },
  { startHour: 7, dailyMiles: 110, unitRotation: [['305'], ['306'], ['307']] },
];

export const REMARKS = [
  'Topped off the washer fluid.',
  'Parked on the back row by the fence.',
  'Heavy rain most of the afternoon. Needs a wash.',
  'Oil change sticker says service is due soon.',
  'Fuel receipt is in the glove box.',
];

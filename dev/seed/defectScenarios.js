import { RESOLUTION_TYPE } from '@rigwalk/common';

const { REPAIRED, REPAIR_UNNECESSARY } = RESOLUTION_TYPE;

/**
 * Each defect is reported on the post-trip of unitNumber, workdayOffset workdays before today. The
 * vehicle's later reports acknowledge a defect that has a resolution, and repeat one that has none.
 */
export const DEFECT_SCENARIOS = [
  {
    unitNumber: '101',
    workdayOffset: 15,
    itemLabel: 'Windshield wipers',
    note: 'Driver side blade is torn and streaks badly.',
    resolution: { resolution_type: REPAIRED, resolution_note: 'Replaced both blades.' },
  },
  {
    unitNumber: '102',
    workdayOffset: 12,
    itemLabel: 'Service brakes, including trailer brake connections',
    note: 'Air leak at the red glad hand. Loses about 5 psi a minute.',
    resolution: {
      resolution_type: REPAIRED,
      resolution_note: 'Replaced the glad hand seal. Passed the leak-down test.',
      mechanic_name: 'Ray Dobbs',
    },
  },
  {
    unitNumber: '305',
    workdayOffset: 9,
    itemLabel: 'Tires',
    note: 'Right rear looks low.',
    resolution: {
      resolution_type: REPAIR_UNNECESSARY,
      resolution_note: 'Gauged at 75 psi, same as the placard. No leak found.',
    },
  },
  {
    unitNumber: '211',
    workdayOffset: 6,
    itemLabel: 'Liftgate',
    note: 'Platform drifts down with a pallet on it.',
    resolution: {
      resolution_type: REPAIRED,
      resolution_note: 'Replaced the lowering valve and topped off the fluid.',
      mechanic_name: 'Ray Dobbs',
    },
  },
  {
    unitNumber: 'T-18',
    workdayOffset: 2,
    itemLabel: 'Lights and reflectors',
    note: 'Left rear stop lamp is cracked and does not light.',
    photoFileName: 'cracked-lamp.svg',
    resolution: {
      resolution_type: REPAIRED,
      resolution_note: 'Installed a new LED lamp and grommet.',
      mechanic_name: 'Ray Dobbs',
    },
  },
  {
    unitNumber: '101',
    workdayOffset: 1,
    itemLabel: 'Mirrors',
    note: 'Passenger side mirror is cracked in the lower corner. Still usable.',
    photoFileName: 'cracked-mirror.svg',
  },
  {
    unitNumber: '103',
    workdayOffset: 1,
    itemLabel: 'Parking brake',
    note: 'Creeps on the dock ramp with the brake set.',
    resolution: {
      resolution_type: REPAIRED,
      resolution_note: 'Replaced the right rear spring brake chamber. Holds on the ramp.',
      mechanic_name: 'Lena Fischer',
    },
  },
  {
    unitNumber: 'T-22',
    workdayOffset: 1,
    itemLabel: 'Tires',
    note: 'Bolt in the tread of the right rear outside tire. Down to 70 psi.',
    photoFileName: 'punctured-tire.svg',
  },
  {
    unitNumber: '307',
    workdayOffset: 5,
    itemLabel: 'Emergency equipment',
    note: 'Latch on the warning triangle case is broken. Taped it shut.',
  },
];

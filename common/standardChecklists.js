import { VEHICLE_TYPE } from './enums.js';

// One item for each part that 49 CFR 396.11(a)(1) lists.
function createPowerUnitItems({ isCouplingRequired }) {
  return [
    {
      section: 'Brakes',
      label: 'Service brakes, including trailer brake connections',
      required: true,
    },
    { section: 'Brakes', label: 'Parking brake', required: true },
    { section: 'Cab', label: 'Steering', required: true },
    { section: 'Cab', label: 'Horn', required: true },
    { section: 'Cab', label: 'Windshield wipers', required: true },
    { section: 'Cab', label: 'Mirrors', required: true },
    { section: 'Cab', label: 'Emergency equipment', required: true },
    { section: 'Walk-around', label: 'Lights and reflectors', required: true },
    { section: 'Walk-around', label: 'Tires', required: true },
    { section: 'Walk-around', label: 'Wheels and rims', required: true },
    { section: 'Walk-around', label: 'Coupling devices', required: isCouplingRequired },
  ];
}

function createTrailerItems() {
  return [
    { section: 'Brakes', label: 'Service brakes and brake connections', required: true },
    { section: 'Brakes', label: 'Parking brake', required: true },
    { section: 'Walk-around', label: 'Lights and reflectors', required: true },
    { section: 'Walk-around', label: 'Tires', required: true },
    { section: 'Walk-around', label: 'Wheels and rims', required: true },
    { section: 'Walk-around', label: 'Coupling devices', required: true },
    { section: 'Body', label: 'Landing gear', required: false },
    { section: 'Body', label: 'Doors and cargo securement', required: false },
  ];
}

/** Returns the standard DVIR items for vehicleType, which can be null. */
export function createStandardItems(vehicleType) {
  if (vehicleType === VEHICLE_TYPE.TRAILER) {
    return createTrailerItems();
  }
  return createPowerUnitItems({ isCouplingRequired: vehicleType === VEHICLE_TYPE.TRACTOR });
}

/** The default templates of a new organization. */
export const STANDARD_TEMPLATES = [
  { name: 'Standard DVIR', vehicle_type: null },
  { name: 'Standard tractor DVIR', vehicle_type: VEHICLE_TYPE.TRACTOR },
  { name: 'Standard trailer DVIR', vehicle_type: VEHICLE_TYPE.TRAILER },
].map((template) => ({
  ...template,
  is_default: true,
  items: createStandardItems(template.vehicle_type),
}));

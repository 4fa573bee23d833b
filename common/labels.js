// Display text for enum values. The app and the PDF reports use the same words.

import { VEHICLE_TYPE } from './enums.js';

export const DELETED_MEMBER_NAME = 'Deleted user';

export const ADDITIONAL_DEFECT_SECTION = 'Other defects';

export const MEMBER_ROLE_LABELS = { admin: 'Administrator', driver: 'Driver' };

export const VEHICLE_TYPE_LABELS = {
  tractor: 'Tractor',
  straight_truck: 'Straight truck',
  van: 'Van',
  pickup: 'Pickup',
  bus: 'Bus',
  car: 'Car',
  trailer: 'Trailer',
  other: 'Other',
};

export const SERVICE_STATUS_LABELS = {
  ready: 'Ready',
  certification_required: 'Needs repair',
  acknowledgment_required: 'Needs driver sign-off',
};

export const INSPECTION_TYPE_LABELS = { pre_trip: 'Pre-trip', post_trip: 'Post-trip' };

export const ODOMETER_LABELS = { pre_trip: 'Start Mileage', post_trip: 'End Mileage' };

export const FUEL_LEVEL_LABELS = { E: 'E', Q1: '1/4', H: '1/2', Q3: '3/4', F: 'F' };

export const ITEM_RESULT_LABELS = { pass: 'Pass', defect: 'Defect' };

export const RESOLUTION_TYPE_LABELS = {
  repaired: 'Repaired',
  repair_unnecessary: 'Repair not needed',
};

export function formatInteger(value) {
  return value.toLocaleString('en-US');
}

/** Returns "Unit 104" or "Trailer T-18". A unit_number such as "Truck 7" gets no prefix. */
export function formatVehicleName({ unit_number, vehicle_type }) {
  if (/^(unit|truck|tractor|trailer|van|bus|car|pickup)\b/i.test(unit_number)) {
    return unit_number;
  }
  return `${vehicle_type === VEHICLE_TYPE.TRAILER ? 'Trailer' : 'Unit'} ${unit_number}`;
}

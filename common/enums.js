export const MEMBER_ROLE = Object.freeze({ ADMIN: 'admin', DRIVER: 'driver' });

export const VEHICLE_TYPE = Object.freeze({
  TRACTOR: 'tractor',
  STRAIGHT_TRUCK: 'straight_truck',
  VAN: 'van',
  PICKUP: 'pickup',
  BUS: 'bus',
  CAR: 'car',
  TRAILER: 'trailer',
  OTHER: 'other',
});

export const SERVICE_STATUS = Object.freeze({
  READY: 'ready',
  CERTIFICATION_REQUIRED: 'certification_required',
  ACKNOWLEDGMENT_REQUIRED: 'acknowledgment_required',
});

export const INSPECTION_TYPE = Object.freeze({ PRE_TRIP: 'pre_trip', POST_TRIP: 'post_trip' });

export const INSPECTION_STATUS = Object.freeze({ SUBMITTED: 'submitted', REVIEWED: 'reviewed' });

export const FUEL_LEVEL = Object.freeze({
  EMPTY: 'E',
  ONE_QUARTER: 'Q1',
  HALF: 'H',
  THREE_QUARTERS: 'Q3',
  FULL: 'F',
});

export const ITEM_RESULT = Object.freeze({ PASS: 'pass', DEFECT: 'defect' });

export const PHOTO_STATUS = Object.freeze({
  NONE: 'none',
  PENDING: 'pending',
  STORED: 'stored',
  UNAVAILABLE: 'unavailable',
});

export const DEFECT_STATUS = Object.freeze({
  OPEN: 'open',
  RESOLVED: 'resolved',
  ACKNOWLEDGED: 'acknowledged',
});

export const RESOLUTION_TYPE = Object.freeze({
  REPAIRED: 'repaired',
  REPAIR_UNNECESSARY: 'repair_unnecessary',
});

export const MILEAGE_ENTRY_TYPE = Object.freeze({ READING: 'reading', CORRECTION: 'correction' });

export const FEED_EVENT_TYPE = Object.freeze({
  INSPECTION_SUBMITTED: 'inspection.submitted',
  INSPECTION_UPDATED: 'inspection.updated',
});

const BYTES_PER_MEBIBYTE = 1024 * 1024;

export const MAX_JSON_BODY_BYTES = BYTES_PER_MEBIBYTE;
export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;
export const MAX_CURSOR_LENGTH = 1000;
export const MAX_SEARCH_LENGTH = 80;
export const MAX_INSPECTION_ID_FILTER_COUNT = 100;

export const MIN_ORGANIZATION_NAME_LENGTH = 2;
export const MAX_NAME_LENGTH = 80;
export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_USDOT_NUMBER_LENGTH = 8;
export const ACCESS_CODE_LENGTH = 8;
// Longer than ACCESS_CODE_LENGTH because typed codes can contain spaces and hyphens.
export const MAX_ACCESS_CODE_INPUT_LENGTH = 32;
export const INVITE_CODE_LIFETIME_DAYS = 7;
export const RESET_CODE_LIFETIME_HOURS = 24;

export const MAX_UNIT_NUMBER_LENGTH = 20;
export const MAX_PLATE_LENGTH = 20;
export const VIN_LENGTH = 17;
export const MIN_VEHICLE_YEAR = 1980;
export const MAX_MILEAGE = 2_000_000;
export const MAX_UNCONFIRMED_MILEAGE_INCREASE = 3000;
export const MAX_IMPORT_BYTES = 5 * BYTES_PER_MEBIBYTE;
export const MAX_IMPORT_ROW_COUNT = 20_000;

export const MAX_TEMPLATE_ITEM_COUNT = 200;
export const MAX_LABEL_LENGTH = 80;

export const MAX_ADDITIONAL_DEFECT_COUNT = 20;
export const MAX_ACKNOWLEDGED_DEFECT_COUNT = 5000;
export const MIN_NOTE_LENGTH = 3;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_REMARKS_LENGTH = 4000;

export const MAX_PHOTO_BYTES = 5 * BYTES_PER_MEBIBYTE;
export const MAX_PHOTO_PIXEL_COUNT = 25_000_000;
export const PHOTO_LONG_EDGE_PIXELS = 1600;

export const MAX_EXPORT_MONTH_COUNT = 12;
export const MAX_PDF_INSPECTION_COUNT = 1000;

export function getMaxVehicleYear() {
  return new Date().getFullYear() + 1;
}

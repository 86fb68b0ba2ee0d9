/** The server's limits. A test compares them with server/openapi.json. */

export const MAX_IDENTIFIER_LENGTH = 64;
export const MAX_PLATE_LENGTH = 16;
export const MAX_NAME_LENGTH = 120;
export const MAX_ADDRESS_LENGTH = 255;
export const MAX_CAPTION_LENGTH = 200;
export const MAX_NOTE_LENGTH = 4000;

export const VIN_LENGTH = 17;
export const VIN_PATTERN = /^[A-HJ-NPR-Z0-9]{17}$/;
export const MIN_YEAR = 1950;
export const MAX_ODOMETER = 2_000_000;
export const FUEL_STEP_PERCENT = 25;
export const MIN_RECOVERY_PHOTO_COUNT = 4;

export const MAX_OPERATIONS_PER_BATCH = 50;
export const MAX_DAMAGE_ITEMS_PER_REPORT = 50;
export const MAX_SIGNATURES_PER_REPORT = 20;
export const MAX_STOPS_PER_RUN_LIST = 200;
export const MAX_EXPORT_ROWS = 20_000;

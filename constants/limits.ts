/** The server's limits. A test compares them with server/openapi.json. */

export const MAX_IDENTIFIER_LENGTH = 64;
export const MAX_PLATE_LENGTH = 16;
export const MAX_NAME_LENGTH = 120;
export const MAX_ADDRESS_LENGTH = 255;
export const MAX_CAPTION_LENGTH = 200;
export const MAX_NOTE_LENGTH = 4000;
export const MAX_SLOT_LABEL_LENGTH = 12;

export const VIN_LENGTH = 17;
export const VIN_PATTERN = /^[A-HJ-NPR-Z0-9]{17}$/;
export const MIN_YEAR = 1950;
export const MAX_ODOMETER = 2_000_000;
export const FUEL_STEP_PERCENT = 25;
export const MIN_RECOVERY_PHOTO_COUNT = 4;
export const MAX_KEY_COUNT = 7;
export const MAX_HANDOVER_PHOTOS = 6;
export const MAX_PROPERTY_QUANTITY = 999;

export const MAX_OPERATIONS_PER_BATCH = 50;
export const MAX_ALERTS_PER_RECEIPT = 50;
export const MAX_ADDRESSES_PER_ASSIGNMENT = 20;
export const MAX_CONTACTS_PER_ASSIGNMENT = 10;
export const MAX_PHOTOS_PER_INCIDENT = 10;
export const MAX_DAMAGE_ITEMS_PER_REPORT = 50;
export const MAX_SIGNATURES_PER_REPORT = 20;
export const MAX_STOPS_PER_RUN_LIST = 200;
export const MAX_PROPERTY_ITEMS = 200;
export const MAX_ATTACHMENT_BYTES = 15 * 1024 * 1024;
export const MAX_ATTACHMENT_PAGES = 20;
export const MAX_IMPORT_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 20_000;
export const MAX_EXPORT_ROWS = MAX_IMPORT_ROWS;
export const MAX_STATISTICS_DAY_COUNT = 3653;
/** A device time further before its receipt is counted as a wrong clock. */
export const MAX_DEVICE_TIME_AGE_DAYS = 90;

export const MIN_USERNAME_LENGTH = 3;
export const USERNAME_PATTERN = /^[A-Za-z0-9._-]+$/;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;
export const RESET_CODE_PATTERN = /^[0-9]{6}$/;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_PHONE_LENGTH = 32;
export const CONTACT_PHONE_PATTERN = /^\+[1-9][0-9]{7,14}$/;

export const MAX_ZONE_RADIUS_MILES = 200;
export const MAX_STORAGE_LOT_COUNT = 50;
export const MAX_POLICE_DEADLINE_MINUTES = 72 * 60;
export const MAX_NOTICE_BUSINESS_DAYS = 30;
export const MAX_NOTICE_HOURS = 30 * 24;
export const MAX_PROPERTY_RETENTION_DAYS = 730;
export const MAX_NOTICES_PER_PRINT = 200;
export const MAX_REPORT_FOOTER_LENGTH = 500;
export const MAX_SURRENDER_FORM_TEXT_LENGTH = 3000;

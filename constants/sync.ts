const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** Sent with every request. Additions to the API do not raise the version. */
export const PROTOCOL_HEADERS = { "Hookline-Protocol-Version": "1" };

/** The epoch of a server that has never been restored. */
export const INITIAL_EPOCH = "00000000-0000-0000-0000-000000000000";

export const PULL_INTERVAL_MS = 3 * SECOND_MS;
/** After a manager's shed pull. Shedding costs the server too, so overload needs fewer requests. */
export const BUSY_PULL_INTERVAL_MS = 15 * SECOND_MS;
/** The age of the last complete pull at which the phone stops counting as online. */
export const MAX_PULL_AGE_MS = 7 * SECOND_MS;
export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
export const INITIAL_RETRY_DELAYS_MS = [
  5 * SECOND_MS,
  30 * SECOND_MS,
  2 * MINUTE_MS,
];
export const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;
/** Responses with status 500 after which an operation counts as rejected. */
export const MAX_INTERNAL_ERROR_COUNT = 5;
/** Urgent operations are retried at this interval, without a backoff. */
export const URGENT_RETRY_DELAY_MS = 5 * SECOND_MS;
/** How long a save waits for its results before it is reported as unanswered. */
export const SAVE_RESULT_TIMEOUT_MS = 2 * SECOND_MS;
export const CLOCK_OFFSET_TOLERANCE_MS = SECOND_MS;

/** The retention period of closed assignments, past run lists and acknowledged alerts. */
export const RECORD_RETENTION_MS = 30 * DAY_MS;
/** How long acknowledged operations and uploaded photos are kept, in case of a restore. */
export const RESEND_RETENTION_MS = 7 * DAY_MS;
/** Keeps uploaded photos from taking the space that new ones need. */
export const MAX_UPLOADED_PHOTO_COUNT = 500;
export const RETENTION_CHECK_INTERVAL_MS = HOUR_MS;
export const ATTEMPT_DELETION_WINDOW_MS = 24 * HOUR_MS;

export const SESSION_IDLE_TIMEOUT_MS = 12 * HOUR_MS;
export const ACTIVITY_SAVE_INTERVAL_MS = MINUTE_MS;

export const PHOTO_MAX_EDGE_PX = 2048;
export const THUMBNAIL_MAX_EDGE_PX = 480;

/** The interval of location updates and background pulls. A hold must arrive within 20 s. */
export const SHIFT_CYCLE_INTERVAL_MS = 15_000;
/** Shorter than two cycles, so that every second cycle reports despite jitter. */
export const MIN_SHIFT_REPORT_INTERVAL_MS = 25_000;
/** How long before the session's idle timeout the agent is notified. */
export const SHIFT_EXPIRY_WARNING_MINUTES = 15;
/** The time without a complete pull after which the phone says that it is cut off. */
export const SHIFT_WATCHDOG_MINUTES = 3;
/** The time without a location update after which background running counts as stopped. */
export const LOCATION_UPDATE_TIMEOUT_MS = 120_000;

/** Alternating pauses and vibrations, in milliseconds. */
export const ALARM_VIBRATION_PATTERN_MS = [0, 700, 300, 700, 300, 700, 300];

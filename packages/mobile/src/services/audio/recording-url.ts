const HOUR_MS = 60 * 60_000;

/** The server signs the URL of a member's recording for 4 hours. */
export const RECORDING_URL_MAX_AGE_MS = 3.5 * HOUR_MS;

/** How often a response that holds such URLs is fetched again while it is in use. */
export const RECORDING_URL_REFRESH_MS = HOUR_MS;

export const REQUEST_TIMEOUT_MS = 20_000;
export const UPLOAD_TIMEOUT_MS = 120_000;

// One minute less than the access token's lifetime. It is counted from when the token arrived,
// because the phone's clock can differ from the server's.
export const ACCESS_TOKEN_REFRESH_INTERVAL_MS = 14 * 60_000;
export const ACCOUNT_POLL_INTERVAL_MS = 60_000;
export const FLEET_REFRESH_INTERVAL_MS = 15 * 60_000;

export const FEED_CONNECT_TIMEOUT_MS = 10_000;
export const FEED_IDLE_TIMEOUT_MS = 60_000;
export const FEED_POLL_INTERVAL_MS = 15_000;

// The minimum time between two requests that feed events cause for the same data.
export const FEED_ROW_THROTTLE_MS = 500;
export const FEED_REFETCH_THROTTLE_MS = 1000;

export const INITIAL_RETRY_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 60_000;

export const SEARCH_DEBOUNCE_MS = 250;

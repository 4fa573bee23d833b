export const FEED_CONNECT_TIMEOUT_MS = 10_000;
export const FEED_IDLE_TIMEOUT_MS = 60_000;
export const FEED_POLL_INTERVAL_MS = 15_000;

// The minimum time between two requests that feed events cause for the same data.
export const FEED_ROW_THROTTLE_MS = 500;
export const FEED_REFETCH_THROTTLE_MS = 1000;

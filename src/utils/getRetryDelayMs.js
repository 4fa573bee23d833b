import { INITIAL_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS } from '../config/timeouts';

/** Capped exponential backoff. The jitter keeps a fleet's phones from retrying at the same time. */
export default function getRetryDelayMs(retryCount) {
  const maxDelayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}

export const DOUBLE_TAP_INTERVAL_MS = 500;
const DOUBLE_TAP_RADIUS = 32;

/** Returns isSecondTap({ x, y, timestampMs }), which compares a tap with the last first tap. */
export function createDoubleTapDetector() {
  let firstTap = null;

  return function isSecondTap(tap) {
    const isRepeat =
      firstTap !== null &&
      tap.timestampMs - firstTap.timestampMs < DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(tap.x - firstTap.x, tap.y - firstTap.y) < DOUBLE_TAP_RADIUS;
    if (!isRepeat) {
      firstTap = tap;
    }
    return isRepeat;
  };
}

// Android's double-tap timeout.
export const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_RADIUS = 32;

/** Each tap is `{ x, y, timestampMs }`. */
export function isDoubleTap(firstTap, secondTap) {
  return (
    Math.abs(secondTap.timestampMs - firstTap.timestampMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(secondTap.x - firstTap.x, secondTap.y - firstTap.y) < DOUBLE_TAP_RADIUS
  );
}

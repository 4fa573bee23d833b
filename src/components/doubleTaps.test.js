import { DOUBLE_TAP_INTERVAL_MS, isDoubleTap } from './doubleTaps';

const FIRST_TAP = { x: 200, y: 800, timestampMs: 0 };

test('returns true for a nearby tap within the interval', () => {
  expect(isDoubleTap(FIRST_TAP, { x: 210, y: 790, timestampMs: 200 })).toBe(true);
});

test('returns false for a distant tap within the interval', () => {
  expect(isDoubleTap(FIRST_TAP, { x: 200, y: 700, timestampMs: 200 })).toBe(false);
});

test('returns false for a tap at the same position after the interval', () => {
  expect(isDoubleTap(FIRST_TAP, { ...FIRST_TAP, timestampMs: DOUBLE_TAP_INTERVAL_MS })).toBe(false);
});

test('returns false for screen reader activations, which have no position', () => {
  expect(isDoubleTap({ timestampMs: 0 }, { timestampMs: 200 })).toBe(false);
});

import { createDoubleTapDetector, DOUBLE_TAP_INTERVAL_MS } from './doubleTaps';

const FIRST_TAP = { x: 200, y: 800, timestampMs: 0 };

let isSecondTap;

beforeEach(() => {
  isSecondTap = createDoubleTapDetector();
  isSecondTap(FIRST_TAP);
});

test('detects a nearby tap within the interval', () => {
  expect(isSecondTap({ x: 210, y: 790, timestampMs: 200 })).toBe(true);
});

test('accepts a tap at another position within the interval', () => {
  expect(isSecondTap({ x: 200, y: 700, timestampMs: 200 })).toBe(false);
});

test('accepts a tap at the same position after the interval', () => {
  expect(isSecondTap({ ...FIRST_TAP, timestampMs: DOUBLE_TAP_INTERVAL_MS })).toBe(false);
});

test('does not restart the interval at a second tap', () => {
  isSecondTap({ ...FIRST_TAP, timestampMs: 400 });

  expect(isSecondTap({ ...FIRST_TAP, timestampMs: 800 })).toBe(false);
});

test('accepts consecutive screen reader activations, which have no position', () => {
  isSecondTap({ timestampMs: 100 });

  expect(isSecondTap({ timestampMs: 200 })).toBe(false);
});

// Jest's fake timers, advancing with real time, so that a test can also skip or cancel them.

import { act } from '@testing-library/react-native';

const TICK_INTERVAL_MS = 5;
const getRealTimeMs = Date.now;

let offsetMs = 0;

export function startClock() {
  offsetMs = 0;
  jest.useFakeTimers({
    advanceTimers: TICK_INTERVAL_MS,
    // A fake Date would fall behind the server's clock on a busy machine.
    doNotFake: [
      'Date',
      'clearImmediate',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
    ],
  });
  Date.now = () => getRealTimeMs() + offsetMs;
}

export function stopClock() {
  Date.now = getRealTimeMs;
  jest.useRealTimers();
}

/** Shifts Date.now(), but not new Date(), and fires no timer. */
export function shiftClock(durationMs) {
  offsetMs += durationMs;
}

/** Shifts the clock and fires the timers that are due within durationMs. */
export function advanceTime(durationMs) {
  shiftClock(durationMs);
  act(() => jest.advanceTimersByTime(durationMs));
}

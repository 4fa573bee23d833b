/** Pauses each caller of waitForRelease until the test calls release. */
export default function createGate() {
  let release;
  let markReached;
  const releasedPromise = new Promise((resolve) => (release = resolve));
  const reachedPromise = new Promise((resolve) => (markReached = resolve));

  return {
    release,
    waitUntilReached: () => reachedPromise,
    waitForRelease() {
      markReached();
      return releasedPromise;
    },
  };
}

// The File API requires an object URL to end in a random UUID.
function generateUuid() {
  const objectUrl = URL.createObjectURL(new Blob());
  URL.revokeObjectURL(objectUrl);
  return objectUrl.split('/').at(-1);
}

/** Supplies the browser APIs that expo-crypto and expo-keep-awake call. */
export default function installPolyfills() {
  // Over plain HTTP, only localhost has randomUUID.
  crypto.randomUUID ??= generateUuid;

  // The same applies to wakeLock, which also rejects requests from a hidden or headless page.
  Object.defineProperty(navigator, 'wakeLock', {
    value: { request: async () => ({ release: async () => {} }) },
  });
}

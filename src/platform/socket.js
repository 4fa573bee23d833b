/** React Native's WebSocket takes request headers in a third, non-standard argument. */
export function openSocket(url, accessToken) {
  return new WebSocket(url, [], { headers: { Authorization: `Bearer ${accessToken}` } });
}

import * as SecureStore from 'expo-secure-store';

// One entry holds both tokens, so an interrupted write cannot pair tokens of two sessions.
const TOKENS_KEY = 'rigwalk.tokens';

// On iOS the entry stays usable by an upload that continues after the screen locks, and a backup
// cannot restore it to another phone.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function readTokens() {
  const json = await SecureStore.getItemAsync(TOKENS_KEY, KEYCHAIN_OPTIONS);
  return json === null ? null : JSON.parse(json);
}

export async function writeTokens({ access_token, refresh_token }) {
  const json = JSON.stringify({ access_token, refresh_token });
  await SecureStore.setItemAsync(TOKENS_KEY, json, KEYCHAIN_OPTIONS);
}

export async function deleteTokens() {
  await SecureStore.deleteItemAsync(TOKENS_KEY, KEYCHAIN_OPTIONS);
}

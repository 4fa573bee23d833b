import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import createSessionClient from '../api/createSessionClient';
import { revokeSession } from '../api/sessionApi';

const ACCOUNT_STORAGE_KEY = 'account';
const ACCOUNT_FORMAT_VERSION = 1;

const SIGNED_OUT_STATE = { member: null, organization: null, httpClient: null };

/**
 * Keeps the signed-in member: tokens in tokenStore, member and organization in storage.
 * clearCachedData is called whenever a session ends, and deleteRecords(memberId) when the API
 * reports that the account was deleted.
 */
export default function createSessionManager({
  publicHttpClient,
  storage,
  tokenStore,
  clearCachedData,
  deleteRecords,
}) {
  const store = createStore(() => ({ ...SIGNED_OUT_STATE, rejectionError: null }));
  // Without it, a slow write could store the session again after sign-out has deleted it.
  const storageMutex = new Mutex();
  let refreshToken = null;

  function writeAccount({ member, organization }) {
    const accountJson = JSON.stringify({
      format_version: ACCOUNT_FORMAT_VERSION,
      member,
      organization,
    });
    return storageMutex.runExclusive(() => storage.setItem(ACCOUNT_STORAGE_KEY, accountJson));
  }

  function writeTokens({ access_token, refresh_token }) {
    return storageMutex.runExclusive(() => tokenStore.writeTokens({ access_token, refresh_token }));
  }

  function deleteStoredSession() {
    return storageMutex.runExclusive(async () => {
      await tokenStore.deleteTokens();
      await storage.removeItem(ACCOUNT_STORAGE_KEY);
      await clearCachedData();
    });
  }

  /** Takes a newer member, organization or both, as the API returned them. */
  async function updateAccount(changes) {
    const state = store.getState();
    const { member = state.member, organization = state.organization } = changes;
    const isSignedInMember = state.member && state.member.id === member.id;
    const hasChanged =
      JSON.stringify([member, organization]) !== JSON.stringify([state.member, state.organization]);

    if (isSignedInMember && hasChanged) {
      store.setState({ member, organization });
      await writeAccount({ member, organization });
    }
  }

  /** Ends the session on this phone only. rejectionError is the API's reason, if it gave one. */
  async function endSession(rejectionError = null) {
    const { member, httpClient } = store.getState();
    httpClient?.close();
    store.setState({ ...SIGNED_OUT_STATE, rejectionError });
    // The tokens are deleted last, so the next launch repeats an interrupted deleteRecords.
    if (rejectionError?.code === 'account_deleted') {
      await deleteRecords(member.id);
    }
    await deleteStoredSession();
  }

  function activateSession({ access_token, refresh_token, member, organization }) {
    refreshToken = refresh_token;
    const httpClient = createSessionClient({
      publicHttpClient,
      accessToken: access_token,
      refreshToken,
      // A failed write loses nothing: the stored refresh token stays valid.
      onSessionRefreshed: (session) =>
        Promise.allSettled([writeTokens(session), updateAccount(session)]),
      onSessionRejected: endSession,
    });
    store.setState({ member, organization, httpClient, rejectionError: null });
  }

  async function restoreSession() {
    const tokens = await tokenStore.readTokens();
    const account = JSON.parse(await storage.getItem(ACCOUNT_STORAGE_KEY));
    if (tokens && account) {
      // The stored access token's age is unknown, so the first request replaces it.
      activateSession({ ...account, refresh_token: tokens.refresh_token });
    } else {
      // The iOS keychain outlives a reinstall, and a sign-out can be interrupted.
      await deleteStoredSession();
    }
  }

  async function startSession(session) {
    await writeTokens(session);
    await writeAccount(session);
    activateSession(session);
  }

  async function signOut() {
    // Sign-out also works offline. The server then expires the unused session by itself.
    revokeSession(publicHttpClient, refreshToken).catch(() => {});
    await endSession();
  }

  return {
    store,
    publicHttpClient,
    restoreSession,
    startSession,
    updateAccount,
    endSession,
    signOut,
  };
}

import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import connectFeed from '../api/connectFeed';
import { FEED_POLL_INTERVAL_MS } from '../config/timeouts';
import { usePlatform } from '../context/PlatformContext';
import { useHttpClient } from '../context/SessionContext';
import createFeedUpdater from '../sync/createFeedUpdater';
import useIsOnline from './useIsOnline';

export const FEED_STATUS = Object.freeze({
  CONNECTING: 'connecting',
  LIVE: 'live',
  RECONNECTING: 'reconnecting',
  OFFLINE: 'offline',
});

/** Keeps an administrator's queries current while the app is in use. Returns a FEED_STATUS. */
export default function useLiveFeed() {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();
  const { openSocket } = usePlatform().socket;
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const [status, setStatus] = useState(FEED_STATUS.CONNECTING);

  useEffect(() => {
    if (!isOnline || !isForeground) {
      return undefined;
    }
    const updater = createFeedUpdater({ httpClient, queryClient });
    let pollIntervalId = null;

    const disconnectFeed = connectFeed(httpClient, {
      openSocket,
      onEvent: updater.applyEvent,
      onOpen() {
        clearInterval(pollIntervalId);
        pollIntervalId = null;
        updater.refetchAll();
        setStatus(FEED_STATUS.LIVE);
      },
      onClose() {
        pollIntervalId ??= setInterval(updater.refetchAll, FEED_POLL_INTERVAL_MS);
        setStatus(FEED_STATUS.RECONNECTING);
      },
    });

    return () => {
      disconnectFeed();
      clearInterval(pollIntervalId);
      updater.stopUpdates();
      setStatus(FEED_STATUS.CONNECTING);
    };
  }, [httpClient, queryClient, openSocket, isOnline, isForeground]);

  return isOnline ? status : FEED_STATUS.OFFLINE;
}

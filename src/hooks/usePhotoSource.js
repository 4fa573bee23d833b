import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { createPhotoSource } from '../api/photoApi';
import { useHttpClient } from '../context/SessionContext';
import getRetryDelayMs from '../utils/getRetryDelayMs';

/**
 * Returns the expo-image source of a stored photo, or null until a valid token is available.
 * After handleError the source is null again. It returns with backoff, or at once on reconnect.
 */
export default function usePhotoSource({ photoKey, size }) {
  const httpClient = useHttpClient();
  const [source, setSource] = useState(null);
  const [errorCount, setErrorCount] = useState(0);

  useEffect(() => {
    const delayMs = errorCount === 0 ? 0 : getRetryDelayMs(errorCount);
    const timeoutId = setTimeout(
      () => createPhotoSource(httpClient, { photoKey, size }).then(setSource),
      delayMs,
    );
    return () => clearTimeout(timeoutId);
  }, [httpClient, photoKey, size, errorCount]);

  useEffect(() => onlineManager.subscribe((isOnline) => isOnline && setErrorCount(0)), []);

  function handleError() {
    setSource(null);
    setErrorCount(errorCount + 1);
  }

  return { source, hasError: errorCount > 0 && source === null, handleError };
}

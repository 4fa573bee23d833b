import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import downloadApiFile from '../api/downloadApiFile';
import { usePlatform } from '../context/PlatformContext';
import { useHttpClient } from '../context/SessionContext';
import { getErrorMessage } from '../utils/errorMessages';

const MESSAGES_BY_CODE = {
  download_failed:
    "The download didn't finish. Check your connection and free space, and try again.",
  rate_limited: 'Other exports are running. Try again in a minute.',
};

const IDLE_STATE = { isDownloading: false, downloadedByteCount: 0, errorMessage: null };

/**
 * downloadAndShare({ path, params?, fileName, mimeType }) saves an API response to a temporary file
 * and opens the share sheet. It never rejects: a failure becomes errorMessage.
 * DownloadStatus displays the returned object.
 */
export default function useFileDownload() {
  const httpClient = useHttpClient();
  const { fileStore, shareSheet } = usePlatform();
  const [state, setState] = useState(IDLE_STATE);
  // Null unless a download is running.
  const abortControllerRef = useRef(null);

  const cancelDownload = useCallback(() => {
    abortControllerRef.current?.abort();
    abortControllerRef.current = null;
    setState(IDLE_STATE);
  }, []);

  // Leaving the screen cancels, so that the share sheet cannot open over another screen.
  useFocusEffect(useCallback(() => cancelDownload, [cancelDownload]));

  async function downloadAndShare({ mimeType, ...request }) {
    if (abortControllerRef.current) {
      return;
    }
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const onProgress = (downloadedByteCount) =>
      setState((previousState) => ({ ...previousState, downloadedByteCount }));

    setState({ ...IDLE_STATE, isDownloading: true });
    try {
      const uri = await downloadApiFile(httpClient, { ...request, fileStore, signal, onProgress });
      if (!signal.aborted) {
        abortControllerRef.current = null;
        setState(IDLE_STATE);
        await shareSheet.shareFile({ uri, mimeType });
      }
    } catch (error) {
      if (!signal.aborted) {
        abortControllerRef.current = null;
        setState({ ...IDLE_STATE, errorMessage: getErrorMessage(error, MESSAGES_BY_CODE) });
      }
    }
  }

  return { ...state, downloadAndShare, cancelDownload };
}

import { useEffect, useState } from 'react';

/** Calls loadData on mount and returns whether it has finished. The error boundary gets a failure. */
export default function useInitialLoad(loadData) {
  const [isLoaded, setIsLoaded] = useState(false);
  const [loadError, setLoadError] = useState(null);

  useEffect(() => {
    loadData().then(() => setIsLoaded(true), setLoadError);
  }, [loadData]);

  if (loadError) {
    throw loadError;
  }
  return isLoaded;
}

import { useEffect, useState } from 'react';
import { SEARCH_DEBOUNCE_MS } from '../config/timeouts';

export default function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [value]);

  return debouncedValue;
}

import { useEffect, useState } from 'react';
import { SEARCH_DEBOUNCE_MS } from '../config/timeouts';

/** Returns the props of a SearchField, and `search`: its debounced text, or undefined when blank. */
export default function useSearch(placeholder) {
  const [text, setText] = useState('');
  const [search, setSearch] = useState(undefined);

  useEffect(() => {
    const timeoutId = setTimeout(() => setSearch(text.trim() || undefined), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);

  return { search, searchProps: { placeholder, value: text, onChangeText: setText } };
}

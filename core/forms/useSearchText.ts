import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 200;

/** State for a search field. `query` follows `text` once typing pauses, and is undefined when it is blank. */
export function useSearchText() {
  const [text, setText] = useState('');
  const [query, setQuery] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim() || undefined), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return { text, setText, query };
}

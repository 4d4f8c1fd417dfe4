import { useSyncExternalStore } from 'react';

/** An em here is the browser's own text size, and zooming in narrows the page. */
const fewLettersFit = matchMedia('(max-width: 17em)');

function subscribe(onChange: () => void): () => void {
  fewLettersFit.addEventListener('change', onChange);
  return () => fewLettersFit.removeEventListener('change', onChange);
}

export function useHasLargeText(): boolean {
  return useSyncExternalStore(subscribe, () => fewLettersFit.matches);
}

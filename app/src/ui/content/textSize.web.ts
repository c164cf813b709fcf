import { useSyncExternalStore } from 'react';

const USUAL_SIZE = 16;

function readScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE;
}

const listeners = new Set<() => void>();
let scale = readScale();
addEventListener('resize', () => {
  scale = readScale();
  for (const listener of listeners) listener();
});

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The font size in the browser's settings, which react-native-web ignores. */
export function useFontScale(): number {
  return useSyncExternalStore(subscribe, () => scale);
}

export function useEnlargement(): number {
  return useFontScale();
}

import { useSyncExternalStore } from 'react';

const USUAL_FONT_SIZE = 16;
const darkScheme = matchMedia('(prefers-color-scheme: dark)');

/** A hook for a browser setting, which is read again whenever `target` fires `event`. */
function settingHook<Value>(read: () => Value, target: EventTarget, event: string): () => Value {
  const listeners = new Set<() => void>();
  let value = read();
  target.addEventListener(event, () => {
    value = read();
    for (const listener of listeners) listener();
  });

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  return function useSetting() {
    return useSyncExternalStore(subscribe, () => value);
  };
}

/** With react-native-web's own hook, some components miss a change and stay in the old colours. */
export const useIsDark = settingHook(() => darkScheme.matches, darkScheme, 'change');

/** The font size in the browser's settings, which react-native-web ignores. */
export const useFontScale = settingHook(
  () => parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE,
  window,
  'resize',
);

export function useEnlargement(): number {
  return useFontScale();
}

import { useFontScale } from '../display';

/** From here on, words need the whole width, and decoration gives way to them. */
export function useIsLargeText(): boolean {
  return useFontScale() >= 1.5;
}

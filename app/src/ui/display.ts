import { useColorScheme, useWindowDimensions } from 'react-native';

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

/** How much larger than usual this person has set their text. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** What the app must multiply its type sizes by. A phone enlarges text itself. */
export function useEnlargement(): number {
  return 1;
}

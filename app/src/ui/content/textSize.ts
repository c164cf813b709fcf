import { useWindowDimensions } from 'react-native';

/** How much larger than usual this person has set their text. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** What the app must multiply its type sizes by. A phone enlarges text itself. */
export function useEnlargement(): number {
  return 1;
}

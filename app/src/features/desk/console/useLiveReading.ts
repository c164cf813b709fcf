import { SECOND } from '@island-ride/core/time';
import { useIsFocused } from '@react-navigation/native';

/**
 * Options for a read that follows the fleet. At the busiest hour something changes many times a
 * second, so it keeps a pace of its own, and rests while another screen is in front.
 */
export function useLiveReading(): { enabled: boolean; refetchInterval: number } {
  return { enabled: useIsFocused(), refetchInterval: 2 * SECOND };
}

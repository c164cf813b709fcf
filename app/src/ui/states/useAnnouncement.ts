import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Android and browsers read out a live region by themselves. VoiceOver has to be told. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

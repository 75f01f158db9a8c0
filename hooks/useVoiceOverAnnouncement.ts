import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `message` when it appears or changes. iOS has no live regions, which do this on Android. */
export function useVoiceOverAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` at mount and at each change, if the screen has focus then.
 * `aria-live` cannot do this: iOS has no live regions, and Text ignores the prop on Android.
 */
export function useAnnouncement(message: string | undefined): void {
  const isFocused = useIsFocused();
  const announceMessage = useEffectEvent((text: string) => {
    if (isFocused) AccessibilityInfo.announceForAccessibility(text);
  });

  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}

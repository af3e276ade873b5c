import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this when it appears or changes. */
export function useAnnouncement(text: string | undefined) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}

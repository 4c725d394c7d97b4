import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say the text when it appears. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

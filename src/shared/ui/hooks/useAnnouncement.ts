import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** A phone's screen reader says nothing of text that merely appears. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}

import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver say the texts whenever they change. `aria-live` does that on Android and the web. */
export function useAnnouncement(...texts: (string | false | null | undefined)[]): void {
  const screen = use(NavigationContext);
  const words = texts.filter(Boolean).join('. ');
  useEffect(() => {
    if (Platform.OS !== 'ios' || !words || screen?.isFocused() === false) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
  }, [words, screen]);
}

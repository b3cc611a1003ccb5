import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader say `message`. VoiceOver would cut off an earlier one unless it is queued. */
export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

import { AccessibilityInfo, Platform } from 'react-native';

// Without `queue`, VoiceOver drops an announcement that arrives while it reads the pressed button.
const announceMessage = (message) => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });

export const screenReader = {
  announceMessage,
  /** TalkBack reads a changed `aria-live` view by itself, but iOS has no live regions. */
  announceLiveRegion(text) {
    if (Platform.OS === 'ios') announceMessage(text);
  },
  focusElement: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};

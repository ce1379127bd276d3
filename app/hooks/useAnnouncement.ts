import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Queues `message` for the screen reader. Without `queue`, VoiceOver cuts off the previous message. */
export function announceMessage(message: string) {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {
    queue: true,
  });
}

/** Announces `message` each time it changes. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}

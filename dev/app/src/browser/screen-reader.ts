import { AccessibilityInfo } from 'react-native';

/** Logs what a phone's screen reader would be asked to speak. react-native-web lacks the method. */
export function logAnnouncements(): void {
  AccessibilityInfo.announceForAccessibilityWithOptions = (message) =>
    console.debug(`[screen reader] ${message}`);
}

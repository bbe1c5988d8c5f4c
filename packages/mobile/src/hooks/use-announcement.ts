import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when it appears and each time it changes. */
export function useAnnouncement(message: string | null): void {
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    // Covered screens and other tabs stay mounted. A component outside any screen always speaks.
    const isVisible = navigation?.isFocused() ?? true;
    if (!message || !isVisible) return;
    // Without `queue`, each announcement on iOS interrupts the previous one.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message, navigation]);
}

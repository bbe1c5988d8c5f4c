/** Longer than a system double tap, because an unsteady finger is slower. */
export const DOUBLE_TAP_INTERVAL_MS = 600;

let lastTapTime = -Infinity;

/**
 * Records a tap, and returns false if it repeats the previous one. The state is shared by all
 * buttons, because the second tap can land on the screen that the first one opened.
 */
export function registerTap(): boolean {
  const now = performance.now();
  if (now - lastTapTime < DOUBLE_TAP_INTERVAL_MS) return false;
  lastTapTime = now;
  return true;
}

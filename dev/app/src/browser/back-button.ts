import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Sends the Escape key to BackHandler's listeners, newest first, as Android does with Back. */
export function emulateBackButton(): void {
  const listeners = new Set<BackListener>();
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  window.addEventListener('keydown', ({ key, timeStamp }) => {
    if (key !== 'Escape') return;
    [...listeners].reverse().some((listener) => listener({ type: 'hardwareBackPress', timeStamp }));
  });
}

import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';
import { sendPublicRequest, serverResponded } from '../services/api/http-client';
import { logError } from '../services/errors/log-error';

const PROBE_TIMEOUT_MS = 3000;

/** netinfo is a hint: it can report offline long after a resume, so any response overrides it. */
export const useConnectivityStore = create(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
  return useConnectivityStore((connectivity) => connectivity.isOnline);
}

export function isDeviceOnline(): boolean {
  return useConnectivityStore.getState().isOnline;
}

function setOnline(value: boolean): void {
  if (value !== isDeviceOnline()) useConnectivityStore.setState({ isOnline: value });
}

export function startConnectivityMonitor(): void {
  // netinfo's own reachability check would call a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false));
  serverResponded.subscribe(() => setOnline(true));
}

/** Returns whether the device is online, probing the server first if the hint says it is not. */
export async function checkConnection(): Promise<boolean> {
  if (!isDeviceOnline()) {
    await sendPublicRequest({ url: '/health', timeout: PROBE_TIMEOUT_MS }).catch(logError);
  }
  return isDeviceOnline();
}

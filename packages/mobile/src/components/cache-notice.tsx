import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../stores/connectivity-store';
import { Notice } from './notice';

/** Says that a screen shows cached data, while the device is offline or a fetch has failed. */
export function CacheNotice({ hasFetchFailed }: { hasFetchFailed: boolean }): ReactNode {
  const { t } = useTranslation('album');
  const isOnline = useIsOnline();
  if (isOnline && !hasFetchFailed) return null;
  return <Notice icon="wifi-off" message={t(isOnline ? 'cache.unreachable' : 'cache.offline')} />;
}

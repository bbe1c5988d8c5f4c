import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement';
import { useIsStackedLayout } from '../hooks/use-text-size';
import { abortAlbumExport, exportAlbum, useExportStore } from '../stores/export-store';
import { Button } from './button';
import { Card } from './card';
import { ErrorText } from './error-text';
import { Spinner } from './spinner';
import { Text } from './text';

const BYTES_PER_MEGABYTE = 1_000_000;

export function ExportCard(): ReactNode {
  const { t } = useTranslation(['settings', 'errors']);
  const state = useExportStore();
  return (
    <Card icon="download" title={t('export.title')} description={t('export.description')}>
      {state.status === 'downloading' ? (
        <DownloadProgress byteCount={state.byteCount} />
      ) : (
        <Button label={t('export.action')} variant="secondary" onPress={exportAlbum} />
      )}
      {state.status === 'failed' && (
        <ErrorText
          message={state.reason === 'unexpected' ? t('export.failed') : t(`errors:${state.reason}`)}
        />
      )}
    </Card>
  );
}

/** The server streams the archive, so its total size is unknown. */
function DownloadProgress({ byteCount }: { byteCount: number }): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'export' });
  useAnnouncement(t('downloading'));
  const layout = useIsStackedLayout()
    ? 'flex-col items-start gap-2'
    : 'flex-row items-center gap-4';
  const megabytes = (byteCount / BYTES_PER_MEGABYTE).toFixed(1);
  return (
    <>
      <View accessible className={layout}>
        <Spinner />
        <View className="shrink">
          <Text variant="caption" color="primary">
            {t('downloading')}
          </Text>
          <Text variant="caption">{t('size', { megabytes })}</Text>
        </View>
      </View>
      <Button label={t('cancel')} variant="secondary" onPress={abortAlbumExport} />
    </>
  );
}

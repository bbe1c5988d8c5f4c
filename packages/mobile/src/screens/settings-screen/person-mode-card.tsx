import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { useFamily } from '../../stores/account-store';
import { abortAlbumExport } from '../../stores/export-store';
import { startPersonMode } from '../../stores/person-mode-store';

function handleStart(): void {
  // A finished export would open the share sheet over person mode.
  abortAlbumExport();
  startPersonMode();
}

export function PersonModeCard(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'personMode' });
  const { name } = useFamily().person;
  return (
    <Card icon="smile" title={t('title')} description={t('description', { name })}>
      <Button label={t('start')} onPress={handleStart} />
    </Card>
  );
}

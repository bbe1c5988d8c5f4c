import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { ErrorText } from '../../components/error-text';
import { SystemSettingsButton } from '../../components/system-settings-button';
import { requestMicrophonePermission } from '../../services/audio/microphone';
import { useFamily } from '../../stores/account-store';
import { abortAlbumExport } from '../../stores/export-store';
import { startPersonMode } from '../../stores/person-mode-store';

function handleStart(): void {
  // A finished export would open the share sheet over person mode.
  abortAlbumExport();
  startPersonMode();
}

/** Asks for the microphone first, because person mode never shows a system prompt. */
export function PersonModeCard(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'personMode' });
  const { name } = useFamily().person;
  const permission = useMutation({
    mutationFn: requestMicrophonePermission,
    onSuccess(isGranted) {
      if (isGranted) handleStart();
    },
  });
  const isDenied = permission.data === false || permission.isError;

  return (
    <Card icon="smile" title={t('title')} description={t('description', { name })}>
      {isDenied ? (
        <>
          <ErrorText message={t('microphoneDenied')} />
          <SystemSettingsButton />
          <Button label={t('startAnyway')} variant="secondary" onPress={handleStart} />
        </>
      ) : (
        <Button label={t('start')} onPress={permission.mutate} />
      )}
    </Card>
  );
}

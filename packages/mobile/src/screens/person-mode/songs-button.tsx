import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WideButton } from '../../components/person-mode/person-buttons';
import { usePersonNavigation } from '../../navigation/person-mode-routes';

export function SongsButton(): ReactNode {
  const { t } = useTranslation('personMode');
  const navigation = usePersonNavigation();
  return (
    <WideButton
      isPrimary
      label={t('songs')}
      icon="music"
      onPress={() => navigation.replace('Songs')}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  return <Screen title={t('title')} />;
}

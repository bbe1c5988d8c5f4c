import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/screen';

export function PersonModeNavigator(): ReactNode {
  const { t } = useTranslation('personMode');
  return <Screen title={t('title')} />;
}

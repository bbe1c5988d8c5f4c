import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen';

export function TalkScreen(): ReactNode {
  const { t } = useTranslation('talk');
  return <Screen title={t('title')} />;
}

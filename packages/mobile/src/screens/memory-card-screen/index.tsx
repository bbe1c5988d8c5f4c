import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';

export function MemoryCardScreen(_props: RouteProps<'MemoryCard'>): ReactNode {
  const { t } = useTranslation('memoryCard');
  const navigation = useAppNavigation();
  return <Screen title={t('title')} onBack={navigation.goBack} />;
}

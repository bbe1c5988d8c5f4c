import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';

export function SongHistoryScreen(_props: RouteProps<'SongHistory'>): ReactNode {
  const { t } = useTranslation('songHistory');
  const navigation = useAppNavigation();
  return <Screen title={t('title')} onBack={navigation.goBack} />;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../../components/notice';
import { Screen } from '../../components/screen';
import { HumSection } from './hum-section';
import { SearchLink } from './search-link';
import { EraSection, HummableSection } from './strip-sections';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  return (
    <Screen title={t('common:appName')}>
      <OfflineNotice message={t('offline')} />
      <HumSection />
      <SearchLink />
      <EraSection />
      <HummableSection />
    </Screen>
  );
}

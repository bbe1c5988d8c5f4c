import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, LinkCard } from '../../components/card';
import { ExportCard } from '../../components/export-card';
import { LanguageChoice } from '../../components/language-choice';
import { OfflineNotice } from '../../components/notice';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { TextSizeChoice } from '../../components/text-size-choice';
import { useAccountRefresh } from '../../hooks/use-account-refresh';
import { useAppNavigation } from '../../navigation/routes';
import { AccountSection } from './account-section';
import { FamilySection } from './family-section';
import { PersonModeCard } from './person-mode-card';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useAppNavigation();
  useAccountRefresh();
  return (
    <Screen title={t('title')}>
      <OfflineNotice message={t('offline')} />
      <PersonModeCard />
      <FamilySection />
      <Section title={t('sections.display')}>
        <Card icon="type" title={t('common:textSize.label')}>
          <TextSizeChoice />
        </Card>
        <Card icon="globe" title={t('common:language')}>
          <LanguageChoice />
        </Card>
      </Section>
      <Section title={t('sections.songs')}>
        <LinkCard
          icon="eye-off"
          title={t('hiddenSongs.title')}
          onPress={() => navigation.navigate('HiddenSongs')}
        />
        <ExportCard />
      </Section>
      <AccountSection />
      <Section title={t('sections.about')}>
        <Card icon="info" title={t('disclaimer')} description={t('common:disclaimer')} />
        <LinkCard
          icon="file-text"
          title={t('licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </Section>
    </Screen>
  );
}

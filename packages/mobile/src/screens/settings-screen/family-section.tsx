import { REGION_NAMES } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '../../components/card';
import { Section } from '../../components/section';
import { usePlanText } from '../../hooks/use-plan-text';
import { useAppNavigation } from '../../navigation/routes';
import { useFamily } from '../../stores/account-store';
import { useLanguage } from '../../stores/preferences-store';

export function FamilySection(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const { person, members } = useFamily();
  const place = REGION_NAMES[person.hometownRegion][useLanguage()];
  const planText = usePlanText();
  return (
    <Section title={t('sections.family')}>
      <LinkCard
        icon="heart"
        title={t('profile.title')}
        description={t('profile.summary', {
          name: person.name,
          birthYear: person.birthYear,
          place,
        })}
        onPress={() => navigation.navigate('Profile')}
      />
      <LinkCard
        icon="users"
        title={t('members.title')}
        description={t('members.summary', { count: members.length })}
        onPress={() => navigation.navigate('Members')}
      />
      <LinkCard
        icon="star"
        title={t('subscription')}
        description={`${planText.name}\n${planText.detail}`}
        onPress={() => navigation.navigate('Paywall')}
      />
    </Section>
  );
}

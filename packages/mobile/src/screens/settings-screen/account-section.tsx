import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '../../components/card';
import { Section } from '../../components/section';
import { useAppNavigation } from '../../navigation/routes';
import { useUser } from '../../stores/account-store';
import { SignOutCard } from './sign-out-card';

export function AccountSection(): ReactNode {
  const { t } = useTranslation(['settings', 'setup']);
  const navigation = useAppNavigation();
  const { displayName } = useUser();
  return (
    <Section title={t('sections.account')}>
      <LinkCard
        icon="user"
        title={t('setup:family.displayName')}
        description={displayName}
        onPress={() => navigation.navigate('DisplayName')}
      />
      <SignOutCard />
      <LinkCard
        icon="trash-2"
        title={t('deleteAccount.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Section>
  );
}

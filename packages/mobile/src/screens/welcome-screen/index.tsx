import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { LanguageChoice } from '../../components/language-choice';
import { Notice, OfflineNotice } from '../../components/notice';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { useAppNavigation } from '../../navigation/routes';
import { useSessionStore } from '../../stores/session-store';
import { AppleSignIn } from './apple-sign-in';
import { SleeveFan } from './sleeve-fan';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation(['signIn', 'common', 'errors']);
  const navigation = useAppNavigation();
  const hasExpired = useSessionStore(
    (session) => session.status === 'signed_out' && session.hasExpired,
  );
  return (
    <Screen>
      <LanguageChoice className="justify-center" />
      <View className="grow items-center justify-center gap-3">
        <SleeveFan />
        <Text variant="title" role="heading">
          {t('common:appName')}
        </Text>
        <Text className="text-center">{t('tagline')}</Text>
      </View>
      <View className="gap-3">
        {hasExpired && <Notice message={t('errors:session_ended')} />}
        <OfflineNotice message={t('connectionNeeded')} />
        <Button
          label={t('continueWithEmail')}
          icon="mail"
          onPress={() => navigation.navigate('EmailEntry')}
        />
        <AppleSignIn />
      </View>
      <Text variant="caption" className="text-center">
        {t('common:disclaimer')}
      </Text>
    </Screen>
  );
}

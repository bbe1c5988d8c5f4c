import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { LinkCard } from '../../components/card';
import { ErrorText } from '../../components/error-text';
import { Notice } from '../../components/notice';
import { ProfileFields } from '../../components/profile-fields';
import { SwitchAccountButton } from '../../components/switch-account-button';
import { useAccountStore } from '../../stores/account-store';
import { StepScreen } from './step-screen';
import type { Setup } from './use-setup';

export function ProfileStep({ setup }: { setup: Setup }): ReactNode {
  const { t } = useTranslation(['setup', 'profile']);
  const wasRemoved = useAccountStore((state) => state.wasRemoved);
  const hasErrors = Object.keys(setup.profileForm.errors).length > 0;
  return (
    <StepScreen step="profile">
      {wasRemoved && <Notice message={t('profile.removed')} />}
      <LinkCard icon="key" title={t('profile.skip')} onPress={setup.skipProfile} />
      <ProfileFields form={setup.profileForm} />
      <View className="gap-3">
        <ErrorText message={hasErrors ? t('profile:checkFields') : null} />
        <Button label={t('next')} onPress={setup.submitProfile} />
        <SwitchAccountButton />
      </View>
    </StepScreen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { LinkCard } from '../../components/card';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { InviteCodeCard } from '../../components/invite-code-card';
import { RuledHeading } from '../../components/ruled-heading';
import { Screen } from '../../components/screen';
import { useConfirmedAction } from '../../hooks/use-confirmed-action';
import { useAppNavigation } from '../../navigation/routes';
import { useFamily } from '../../stores/account-store';
import { renewInviteCode } from '../../stores/family-actions';
import { MemberRow } from './member-row';

export function MembersScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const { members } = useFamily();
  return (
    <Screen title={t('members.title')} onBack={navigation.goBack}>
      <InviteCodeCard>
        <RenewCodeButton />
      </InviteCodeCard>
      <View>
        <RuledHeading title={t('members.list')} />
        <View role="list">
          {members.map((member) => (
            <MemberRow key={member.id} member={member} />
          ))}
        </View>
      </View>
      <LinkCard
        icon="user-x"
        title={t('leave.title')}
        onPress={() => navigation.navigate('LeaveFamily')}
      />
    </Screen>
  );
}

function RenewCodeButton(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'members.renew' });
  const { openDialog, dialogProps } = useConfirmedAction(renewInviteCode, t('done'));
  return (
    <>
      <Button label={t('action')} icon="refresh-cw" variant="secondary" onPress={openDialog} />
      <ConfirmDialog
        {...dialogProps}
        title={t('title')}
        message={t('message')}
        confirmLabel={t('confirm')}
      />
    </>
  );
}

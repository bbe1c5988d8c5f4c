import { LIMITS } from '@anouta/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../hooks/use-error-message';
import { getAppServices } from '../services/app-services';
import { useFamily } from '../stores/account-store';
import { renewInviteCode } from '../stores/family-actions';
import { Button } from './button';
import { Card } from './card';
import { ErrorText } from './error-text';
import { Text } from './text';

/** The family's invite code with a share button. `children` are further actions. */
export function InviteCodeCard({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { inviteCode } = useFamily();
  const shareCode = useMutation({
    mutationFn: () =>
      getAppServices().sharing.shareText(
        t('invite.message', { inviteCode, days: LIMITS.inviteCodeDays }),
      ),
  });
  const errorMessage = useErrorMessage(shareCode.error);
  if (!inviteCode) return <ExpiredCodeCard />;
  return (
    <Card
      icon="user-plus"
      title={t('invite.title')}
      description={t('invite.description', { days: LIMITS.inviteCodeDays })}
    >
      <Text variant="title" selectable className="text-center">
        {inviteCode}
      </Text>
      <Button
        label={t('invite.share')}
        icon="share"
        variant="secondary"
        onPress={shareCode.mutate}
      />
      <ErrorText message={errorMessage} />
      {children}
    </Card>
  );
}

function ExpiredCodeCard(): ReactNode {
  const { t } = useTranslation();
  const renewal = useMutation({ mutationFn: renewInviteCode });
  const errorMessage = useErrorMessage(renewal.error);
  return (
    <Card icon="user-plus" title={t('invite.title')} description={t('invite.expired')}>
      <Button
        label={t('invite.create')}
        icon="plus"
        isBusy={renewal.isPending}
        onPress={renewal.mutate}
      />
      <ErrorText message={errorMessage} />
    </Card>
  );
}

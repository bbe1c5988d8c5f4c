import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '../../components/card';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { useConfirmedAction } from '../../hooks/use-confirmed-action';
import { useUnsentReactionCount } from '../../stores/reaction-queue-store';
import { signOut } from '../../stores/session-store';

export function SignOutCard(): ReactNode {
  const { t } = useTranslation('settings');
  const unsentCount = useUnsentReactionCount();
  const { openDialog, dialogProps } = useConfirmedAction(signOut);
  const hasUnsent = unsentCount > 0;
  return (
    <>
      <LinkCard icon="log-out" title={t('signOut.action')} onPress={openDialog} />
      <ConfirmDialog
        {...dialogProps}
        isDestructive={hasUnsent}
        title={t('signOut.title')}
        message={hasUnsent ? t('unsent', { count: unsentCount }) : t('signOut.message')}
        confirmLabel={t(hasUnsent ? 'signOut.confirmUnsent' : 'signOut.confirm')}
      />
    </>
  );
}

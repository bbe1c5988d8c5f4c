import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { deleteMessage } from '../../stores/talk-sync';

interface DeleteMessageDialogProps {
  postId: string;
  onClose: () => void;
}

export function DeleteMessageDialog({ postId, onClose }: DeleteMessageDialogProps): ReactNode {
  const { t } = useTranslation(['talk', 'common']);
  const deletion = useMutation({ mutationFn: deleteMessage });
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('delete.title')}
      message={t('delete.message')}
      confirmLabel={t('common:delete')}
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(postId, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

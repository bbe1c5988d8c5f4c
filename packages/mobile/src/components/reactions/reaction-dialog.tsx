import type { Reaction, SongSummary } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveSong } from '../../stores/album-store';
import { removeReaction } from '../../stores/reaction-actions';
import { showSuccessToast } from '../../stores/toast-store';
import { ConfirmDialog } from '../confirm-dialog';
import { NoteDialog } from './note-dialog';

export interface ReactionDialogRequest {
  action: 'edit_note' | 'delete';
  reaction: Reaction;
  song: SongSummary;
}

interface ReactionDialogProps extends ReactionDialogRequest {
  onClose: () => void;
}

/** Belongs to the screen rather than to a card, because a list recycles its cards. */
export function ReactionDialog({
  action,
  reaction,
  song: summary,
  onClose,
}: ReactionDialogProps): ReactNode {
  const { t } = useTranslation(['jot', 'common']);
  const song = resolveSong(summary);

  function confirmDeletion(): void {
    removeReaction(reaction, song);
    showSuccessToast(t('undone'));
    onClose();
  }

  if (action === 'edit_note')
    return <NoteDialog reaction={reaction} song={song} onClose={onClose} />;
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('delete.title')}
      message={t('delete.message', { reaction: t(`reactions.${reaction.type}`) })}
      confirmLabel={t('common:delete')}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}

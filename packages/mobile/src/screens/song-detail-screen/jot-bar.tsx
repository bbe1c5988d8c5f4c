import type { Reaction, Song } from '@anouta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/icon-button';
import { IconLabel } from '../../components/icon-label';
import { NoteDialog } from '../../components/reactions/note-dialog';
import { SYNC_STATE_ICONS } from '../../components/reactions/reaction-icons';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../hooks/use-announcement';
import { removeReaction } from '../../stores/reaction-actions';
import { getSyncState, useQueuedReaction } from '../../stores/reaction-queue-store';
import { showSuccessToast } from '../../stores/toast-store';
import type { Jot } from './use-jot';

interface JotBarProps {
  song: Song;
  reaction: Reaction;
  jot: Jot;
}

/** Confirms the latest reaction, and offers a note and undo. */
export function JotBar({ song, reaction, jot }: JotBarProps): ReactNode {
  const { t } = useTranslation(['jot', 'errors']);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const queuedItem = useQueuedReaction(reaction.id);
  const syncState = getSyncState(queuedItem);
  const reactionLabel = t(`reactions.${reaction.type}`);
  const syncLabel = t(`syncState.${syncState}`);
  const writeError = jot.hasWriteFailed && syncState === 'local' ? t('writeFailed') : null;
  const errorMessage = queuedItem?.refusal ? t(`errors:${queuedItem.refusal}`) : writeError;
  useAnnouncement([reactionLabel, syncLabel, errorMessage].filter(Boolean).join(', '));

  function undoReaction(): void {
    removeReaction(reaction, song);
    showSuccessToast(t('undone'));
  }

  return (
    <>
      <View className="-my-1 flex-row items-center gap-1">
        <View role="status" className="flex-1">
          <Text variant="toolbar" color="memory">
            {reactionLabel}
          </Text>
          <IconLabel
            icon={SYNC_STATE_ICONS[syncState]}
            label={syncLabel}
            variant="tab"
            color={errorMessage ? 'error' : 'content'}
          />
        </View>
        {/* The bar can appear under the finger, where a double tap would land on Undo. */}
        <View
          className="flex-row gap-1"
          style={{ pointerEvents: jot.isDebouncing ? 'none' : 'auto' }}
        >
          <IconButton
            icon="edit-3"
            label={t('note.label')}
            accessibilityLabel={t(reaction.note ? 'note.edit' : 'note.add')}
            isFilled={reaction.note !== null}
            onPress={() => setIsEditingNote(true)}
          />
          <IconButton
            icon="rotate-ccw"
            label={t('undo')}
            accessibilityLabel={t('undo')}
            onPress={undoReaction}
          />
        </View>
      </View>
      {errorMessage && (
        <Text variant="toolbar" color="error" isBold={false}>
          {errorMessage}
        </Text>
      )}
      {isEditingNote && (
        <NoteDialog reaction={reaction} song={song} onClose={() => setIsEditingNote(false)} />
      )}
    </>
  );
}

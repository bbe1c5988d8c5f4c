import { LIMITS, noteSchema, type Reaction, type Song } from '@anouta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTextLimit } from '../../hooks/use-text-limit';
import { useIsStackedLayout } from '../../hooks/use-text-size';
import { changeReactionNote } from '../../stores/reaction-actions';
import { Button } from '../button';
import { Dialog } from '../dialog';
import { TextField } from '../text-field';

interface NoteDialogProps {
  reaction: Reaction;
  song: Song;
  onClose: () => void;
}

export function NoteDialog({ reaction, song, onClose }: NoteDialogProps): ReactNode {
  const { t } = useTranslation(['jot', 'common']);
  const isStacked = useIsStackedLayout();
  const savedText = reaction.note ?? '';
  const [text, setText] = useState(savedText);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { counter, lengthError } = useTextLimit(text, LIMITS.maxNoteLength);

  function saveNote(): void {
    if (text !== savedText) changeReactionNote(reaction, song, text);
    onClose();
  }

  function requestClose(): void {
    if (text === savedText) onClose();
    else setIsConfirmingDiscard(true);
  }

  if (isConfirmingDiscard) {
    const resumeEditing = (): void => setIsConfirmingDiscard(false);
    return (
      <Dialog isVisible title={t('note.discardTitle')} onClose={resumeEditing}>
        <Button label={t('note.keepWriting')} onPress={resumeEditing} />
        <Button label={t('discard')} variant="destructive" onPress={onClose} />
      </Dialog>
    );
  }

  const buttons = (
    <View className={isStacked ? 'gap-4' : 'flex-row gap-2'}>
      <Button
        label={t('common:cancel')}
        variant="secondary"
        onPress={requestClose}
        className="shrink grow"
      />
      <Button
        label={t('common:save')}
        isDisabled={!noteSchema.safeParse(text).success}
        onPress={saveNote}
        className="shrink grow"
      />
    </View>
  );
  // In the footer the buttons stay above the keyboard. Stacked, they would leave the field no room.
  return (
    <Dialog
      isVisible
      title={t(`reactions.${reaction.type}`)}
      onClose={requestClose}
      footer={!isStacked && buttons}
    >
      <TextField
        label={t('note.label')}
        placeholder={t('note.placeholder')}
        hint={counter}
        error={lengthError}
        value={text}
        onChangeText={setText}
        multiline
        autoFocus
        className="h-32"
      />
      {isStacked && buttons}
    </Dialog>
  );
}

import { LIMITS, noteSchema, type Reaction, type Song } from '@anouta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDiscardConfirmation } from '../../hooks/use-discard-confirmation';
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
  const { requestClose, confirmationDialog } = useDiscardConfirmation(text !== savedText, onClose);
  const { counter, lengthError } = useTextLimit(text, LIMITS.maxNoteLength);

  function saveNote(): void {
    if (text !== savedText) changeReactionNote(reaction, song, text);
    onClose();
  }

  if (confirmationDialog) return confirmationDialog;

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

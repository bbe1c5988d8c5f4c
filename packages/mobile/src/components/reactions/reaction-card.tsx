import type { Reaction, SongSummary } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../stores/account-store';
import { getSyncState, useQueuedReaction } from '../../stores/reaction-queue-store';
import { Card } from '../card';
import { IconButton } from '../icon-button';
import { IconLabel } from '../icon-label';
import { PostByline } from '../post-byline';
import { PostFooter } from '../post-footer';
import { Text } from '../text';
import type { ReactionDialogRequest } from './reaction-dialog';
import { REACTION_ICONS, SYNC_STATE_ICONS } from './reaction-icons';
import { RefusalPanel } from './refusal-panel';

interface ReactionCardProps {
  reaction: Reaction;
  song: SongSummary;
  onRequestDialog: (request: ReactionDialogRequest) => void;
  /** Shown between the byline and the reaction. */
  children?: ReactNode;
}

export function ReactionCard({ children, ...props }: ReactionCardProps): ReactNode {
  const { t } = useTranslation('jot');
  const { author, at, type, note } = props.reaction;
  const isOwn = useUser().id === author?.id;
  return (
    <Card>
      <PostByline author={author} timestamp={at} />
      {children}
      <IconLabel
        icon={REACTION_ICONS[type]}
        label={t(`reactions.${type}`)}
        variant="heading"
        color="memory"
      />
      {note ? <Text>{note}</Text> : null}
      {isOwn && <OwnReactionFooter {...props} />}
    </Card>
  );
}

function OwnReactionFooter({ reaction, song, onRequestDialog }: ReactionCardProps): ReactNode {
  const { t } = useTranslation(['jot', 'talk']);
  const queuedItem = useQueuedReaction(reaction.id);
  const syncState = getSyncState(queuedItem);
  if (queuedItem?.refusal) return <RefusalPanel item={queuedItem} />;
  return (
    <PostFooter
      status={<IconLabel icon={SYNC_STATE_ICONS[syncState]} label={t(`syncState.${syncState}`)} />}
    >
      <IconButton
        icon="edit-3"
        label={t('note.label')}
        accessibilityLabel={t(reaction.note ? 'note.edit' : 'note.add')}
        onPress={() => onRequestDialog({ action: 'edit_note', reaction, song })}
      />
      <IconButton
        icon="trash-2"
        label={t('talk:delete.label')}
        accessibilityLabel={t('delete.action')}
        onPress={() => onRequestDialog({ action: 'delete', reaction, song })}
      />
    </PostFooter>
  );
}

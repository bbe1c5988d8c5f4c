import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isPending, useReactionQueueStore } from '../../stores/reaction-queue-store';
import { Button } from '../button';
import { Notice } from '../notice';
import { SYNC_STATE_ICONS } from './reaction-icons';

interface RefusalNoticeProps {
  /** The default is every song. */
  songId?: string;
  onReview: () => void;
}

/** Points to the reactions that the server refused. Renders nothing when there are none. */
export function RefusalNotice({ songId, onReview }: RefusalNoticeProps): ReactNode {
  const { t } = useTranslation('jot');
  const count = useReactionQueueStore(
    ({ queue }) =>
      queue.filter((item) => !isPending(item) && (!songId || item.song.id === songId)).length,
  );
  if (count === 0) return null;
  return (
    <Notice icon={SYNC_STATE_ICONS.refused} message={t('refusedCount', { count })}>
      <Button label={t('reviewRefused')} variant="secondary" onPress={onReview} />
    </Notice>
  );
}

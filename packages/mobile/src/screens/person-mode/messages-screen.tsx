import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePersonMessagesStore } from '../../stores/person-messages-store';
import { MessageReader } from './message-reader';
import { SongsInvitation } from './songs-invitation';

export function MessagesScreen(): ReactNode {
  const { t } = useTranslation('personMode');
  const messages = usePersonMessagesStore((state) => state.messages);
  if (messages.length === 0)
    return <SongsInvitation icon="mail" message={t('notice.noMessages')} />;
  return <MessageReader messages={messages} />;
}

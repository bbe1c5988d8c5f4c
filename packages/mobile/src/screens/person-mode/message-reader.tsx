import type { TalkPost } from '@anouta/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeepAwake } from '../../components/keep-awake';
import { PageText } from '../../components/person-mode/page-text';
import { CircleButton } from '../../components/person-mode/person-buttons';
import { TransportScreen } from '../../components/person-mode/transport-screen';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useTextPages } from '../../hooks/use-text-pages';
import { findPageIndex } from '../../services/text/paginate-text';
import { markMessageRead } from '../../stores/person-messages-store';
import { useMessageSpeech } from './use-message-speech';

interface ReadingPosition {
  /** Null follows the newest message, so that one which arrives is shown at once. */
  messageId: string | null;
  pageIndex: number;
}

/** `messages` is newest first, and not empty. */
export function MessageReader({ messages }: { messages: TalkPost[] }): ReactNode {
  const { t } = useTranslation('personMode');
  const [position, setPosition] = useState<ReadingPosition>({ messageId: null, pageIndex: 0 });
  const [spokenMessageId, setSpokenMessageId] = useState<string | null>(null);

  const currentId = spokenMessageId ?? position.messageId;
  const messageIndex = Math.max(
    0,
    messages.findIndex(({ id }) => id === currentId),
  );
  const message = messages[messageIndex];
  const date = new Date(message.createdAt);
  const isFromToday = date.toDateString() === new Date().toDateString();
  const { pages, fontSize, onLayout } = useTextPages({
    title: t('from', { name: message.author?.displayName || t('family') }),
    caption: isFromToday ? '' : t('date', { date }),
    body: message.text,
  });
  const pageIndex =
    position.messageId === message.id ? Math.min(position.pageIndex, pages.length - 1) : 0;
  const page = pages.at(pageIndex);
  const hasNextPage = pageIndex < pages.length - 1;
  const isSpeaking = spokenMessageId === message.id;

  function showPage(targetMessageIndex: number, targetPageIndex: number): void {
    const isAtStart = targetMessageIndex === 0 && targetPageIndex === 0;
    setPosition({
      messageId: isAtStart ? null : messages[targetMessageIndex].id,
      pageIndex: targetPageIndex,
    });
  }

  function showPrevious(): void {
    setSpokenMessageId(null);
    if (pageIndex > 0) showPage(messageIndex, pageIndex - 1);
    else showPage(messageIndex - 1, 0);
  }

  function showNext(): void {
    setSpokenMessageId(null);
    if (hasNextPage) showPage(messageIndex, pageIndex + 1);
    else showPage(messageIndex + 1, 0);
  }

  useMessageSpeech(isSpeaking ? message : null, {
    onProgress: (characterIndex) => showPage(messageIndex, findPageIndex(pages, characterIndex)),
    onEnd: () => setSpokenMessageId(null),
  });
  useEffect(() => markMessageRead(message.sequence), [message.sequence]);
  useAnnouncement(page && !isSpeaking ? `${page.title}\n${page.body}` : null);

  const hasPrevious = pageIndex > 0 || messageIndex > 0;
  const hasNext = hasNextPage || messageIndex < messages.length - 1;
  return (
    <TransportScreen
      previousAction={
        hasPrevious ? { label: t('previous'), icon: 'arrow-left', onPress: showPrevious } : null
      }
      nextAction={
        hasNext
          ? { label: t(hasNextPage ? 'more' : 'next'), icon: 'arrow-right', onPress: showNext }
          : null
      }
      circleButton={
        <CircleButton
          label={t(isSpeaking ? 'stop' : 'read')}
          accessibilityLabel={t(isSpeaking ? 'stop' : 'readAloud')}
          icon={isSpeaking ? 'stop' : 'volume-2'}
          onPress={() => setSpokenMessageId(isSpeaking ? null : message.id)}
        />
      }
    >
      {isSpeaking && <KeepAwake />}
      <View className="flex-1 rounded-dialog border border-memory/50 bg-memory/[0.08] px-4 py-3">
        <View role="article" onLayout={onLayout} className="flex-1">
          {page && <PageText page={page} fontSize={fontSize} titleColor="memory" />}
        </View>
      </View>
    </TransportScreen>
  );
}

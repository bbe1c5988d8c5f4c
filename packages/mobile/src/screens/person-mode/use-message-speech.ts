import type { Language, TalkPost } from '@anouta/core';
import i18next from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { detectLanguage, startSpeech } from '../../services/audio/speech';
import { getLanguage } from '../../stores/preferences-store';

interface SpeechListeners {
  /** Receives the index in the message's text of the word being spoken. */
  onProgress: (characterIndex: number) => void;
  onEnd: () => void;
}

/** Reads `message` aloud in the language of its script. Null or unmounting stops the speech. */
export function useMessageSpeech(
  message: TalkPost | null,
  { onProgress, onEnd }: SpeechListeners,
): void {
  const handleProgress = useEffectEvent(onProgress);
  const handleEnd = useEffectEvent(onEnd);
  const text = message?.text;
  const senderName = message?.author?.displayName ?? '';

  useEffect(() => {
    if (text === undefined) return;
    const language = detectLanguage(text) ?? getLanguage();
    const introduction = createIntroduction(senderName, language);
    const stopSpeech = startSpeech(introduction + text, {
      language,
      onProgress: (characterIndex) => handleProgress(characterIndex - introduction.length),
      onEnd: () => handleEnd(),
    });
    // Android would otherwise go on speaking in the background.
    const subscription = AppState.addEventListener('change', () => handleEnd());
    return () => {
      subscription.remove();
      stopSpeech();
    };
  }, [text, senderName]);
}

function createIntroduction(senderName: string, language: Language): string {
  const t = i18next.getFixedT(language, 'personMode');
  // An English voice cannot pronounce a name in Japanese script.
  const isPronounceable =
    language === 'ja' ? senderName !== '' : detectLanguage(senderName) === 'en';
  return t('spokenFrom', { name: isPronounceable ? senderName : t('family') });
}

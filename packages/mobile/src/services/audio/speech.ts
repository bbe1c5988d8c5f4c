import type { Language } from '@anouta/core';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { logError } from '../errors/log-error';

const SPEECH_RATE = 0.85;
const JAPANESE_SCRIPT = /[ぁ-ヺ一-鿿ｦ-ﾝ]/;
const LATIN_SCRIPT = /[a-z]/i;

/** iOS expects a BCP 47 tag. Android passes the value to `Locale(language)`, which takes no region. */
const VOICE_LANGUAGES = Platform.select<Record<Language, string>>({
  android: { ja: 'ja', en: 'en' },
  default: { ja: 'ja-JP', en: 'en-US' },
});

interface SpeechOptions {
  language: Language;
  /** Receives the index in the text of each word as it is spoken. */
  onProgress: (characterIndex: number) => void;
  /** Called when speech finishes, fails or is interrupted, but not after the caller stops it. */
  onEnd: () => void;
}

/** Returns null for text without letters, such as emoji alone. */
export function detectLanguage(text: string): Language | null {
  if (JAPANESE_SCRIPT.test(text)) return 'ja';
  return LATIN_SCRIPT.test(text) ? 'en' : null;
}

/** Speaks `text` with the device's voice, and returns the function that stops it. */
export function startSpeech(
  text: string,
  { language, onProgress, onEnd }: SpeechOptions,
): () => void {
  let isStopped = false;

  function handleEnd(): void {
    if (!isStopped) onEnd();
  }

  Speech.speak(text, {
    language: VOICE_LANGUAGES[language],
    rate: SPEECH_RATE,
    // The app's audio session has the playback category, which ignores the iOS silent switch.
    useApplicationAudioSession: true,
    onBoundary({ charIndex }: { charIndex: number }) {
      if (!isStopped) onProgress(charIndex);
    },
    onDone: handleEnd,
    onStopped: handleEnd,
    onError(error) {
      if (!isStopped) logError(error);
      handleEnd();
    },
  });

  return () => {
    isStopped = true;
    Speech.stop().catch(logError);
  };
}

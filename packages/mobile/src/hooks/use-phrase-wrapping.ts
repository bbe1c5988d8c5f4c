import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions, type Text } from 'react-native';
import { joinLines, wrapText } from '../services/text/wrap-text';
import type { TextSize } from './use-text-size';

/** Longer text is a paragraph, which Japanese sets in full lines. */
const MAX_LINE_COUNT = 5;

interface PhraseWrapping {
  ref: RefObject<Text | null>;
  /** Null while the platform's own line breaks apply. */
  wrappedText: string | null;
}

/**
 * iOS and Android break Japanese lines in the middle of words. This measures the element at `ref`
 * before it is painted and, if `text` has wrapped, moves the breaks to the ends of phrases.
 */
export function usePhraseWrapping(
  text: string,
  { fontSize, lineHeight }: TextSize,
): PhraseWrapping {
  const ref = useRef<Text>(null);
  const layoutKey = `${useWindowDimensions().width}:${fontSize}:${text}`;
  const [wrapping, setWrapping] = useState<{ layoutKey: string; text: string } | null>(null);
  const wrappedText = wrapping?.layoutKey === layoutKey ? wrapping.text : null;

  useLayoutEffect(() => {
    if (wrappedText !== null || !ref.current || !isMostlyJapanese(text)) return;
    const { width, height } = ref.current.getBoundingClientRect();
    const lineCount = Math.round(height / lineHeight);
    const hasWrapped = lineCount > text.split('\n').length;
    if (!hasWrapped || lineCount > MAX_LINE_COUNT) return;

    const lines = wrapText(text, width / fontSize);
    if (lines.length <= lineCount + 1) setWrapping({ layoutKey, text: joinLines(lines) });
  }, [text, fontSize, lineHeight, layoutKey, wrappedText]);

  return { ref, wrappedText };
}

/** False for an English sentence that contains a Japanese name. */
function isMostlyJapanese(text: string): boolean {
  return (text.match(/[ぁ-ヺ一-鿿]/g)?.length ?? 0) > (text.match(/[a-z]/g)?.length ?? 0);
}

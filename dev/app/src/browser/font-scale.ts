import type { TextScale } from '@anouta/core';
import { setTextScale } from '@anouta/mobile';
import { Dimensions } from 'react-native';

interface TextSize {
  textScale: TextScale;
  fontScale: number;
}

/**
 * Reports a system font scale through Dimensions, as a phone does. `window.setTextSize` changes
 * it, and the app's own text size, while the app runs.
 */
export function emulateFontScale(initialFontScale: number): void {
  let currentFontScale = initialFontScale;
  Dimensions.get('window').fontScale = currentFontScale;
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = currentFontScale;
  });

  function setTextSize({ textScale, fontScale }: TextSize): void {
    currentFontScale = fontScale;
    setTextScale(textScale);
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }
  Object.assign(window, { setTextSize });
}

import { textScaleSchema } from '@anouta/core';
import { FONT_SIZES, getLineHeight } from '@anouta/mobile';
import { Dimensions } from 'react-native';

/**
 * Does what a phone does with its text size setting: reports `fontScale` through Dimensions, and
 * multiplies each font size by it, up to the text's `maxFontSizeMultiplier`.
 */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = fontScale;
  });

  const styleSheet = new CSSStyleSheet();
  for (const [variant, sizes] of Object.entries(FONT_SIZES)) {
    for (const textScale of textScaleSchema.options) {
      const size = Math.min(sizes[textScale] * fontScale, sizes.max);
      styleSheet.insertRule(
        `.text-${variant}-${textScale} { font-size: ${size}px; line-height: ${getLineHeight(variant, size)}px }`,
      );
    }
  }
  document.adoptedStyleSheets.push(styleSheet);
}

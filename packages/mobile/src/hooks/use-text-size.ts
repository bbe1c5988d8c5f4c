import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../stores/preferences-store';
import { FONT_SIZES, type TextVariant } from '../theme';

/** With fewer full-width characters than this across the screen, text needs a line to itself. */
const MIN_CHARACTERS_FOR_ROW_LAYOUT = 14;

interface TextSize {
  sizeClassName: string;
  maxFontSizeMultiplier: number;
}

export function useTextSize(variant: TextVariant): TextSize {
  const textScale = useTextScale();
  const sizes = FONT_SIZES[variant];
  return {
    sizeClassName: `text-${variant}-${textScale}`,
    maxFontSizeMultiplier: sizes.max / sizes[textScale],
  };
}

/** Whether text is so large for the screen that items which share a row should be stacked. */
export function useIsStackedLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const bodySize = FONT_SIZES.body[useTextScale()] * fontScale;
  return width / bodySize < MIN_CHARACTERS_FOR_ROW_LAYOUT;
}

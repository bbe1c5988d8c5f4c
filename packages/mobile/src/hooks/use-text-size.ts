import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../stores/preferences-store';
import { FONT_SIZES, getLineHeight, type TextVariant } from '../theme';

/** With fewer full-width characters than this across the screen, text needs a line to itself. */
const MIN_CHARACTERS_FOR_ROW_LAYOUT = 14;

export interface TextSize {
  fontSize: number;
  lineHeight: number;
}

/**
 * Includes the system's font scale, so the text must set `allowFontScaling` to false. React
 * Native's own scaling is unsuitable: Android caps the font size but not the line height.
 */
export function useTextSize(variant: TextVariant): TextSize {
  const { fontScale } = useWindowDimensions();
  const sizes = FONT_SIZES[variant];
  const fontSize = Math.min(sizes[useTextScale()] * Math.max(1, fontScale), sizes.max);
  return { fontSize, lineHeight: getLineHeight(variant, fontSize) };
}

/** Whether text is so large for the screen that items which share a row should be stacked. */
export function useIsStackedLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const bodySize = FONT_SIZES.body[useTextScale()] * fontScale;
  return width / bodySize < MIN_CHARACTERS_FOR_ROW_LAYOUT;
}

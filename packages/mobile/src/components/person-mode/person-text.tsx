import type { ReactNode } from 'react';
import { LINE_HEIGHT_RATIO } from '../../theme';
import { Text, type TextProps } from '../text';

const LABEL_LINE_HEIGHT_RATIO = 1.25;

interface PersonTextProps extends Omit<TextProps, 'variant' | 'style'> {
  fontSize: number;
  /** Sets the lines closer together, for a button. */
  isLabel?: boolean;
}

/** Text of exactly `fontSize`. Nothing in person mode scrolls, so layouts depend on that size. */
export function PersonText({ fontSize, isLabel = false, ...props }: PersonTextProps): ReactNode {
  const lineHeight = fontSize * (isLabel ? LABEL_LINE_HEIGHT_RATIO : LINE_HEIGHT_RATIO);
  return <Text variant="person" selectable={false} style={{ fontSize, lineHeight }} {...props} />;
}

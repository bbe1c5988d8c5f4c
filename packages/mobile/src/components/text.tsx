import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { usePhraseWrapping } from '../hooks/use-phrase-wrapping';
import { useTextSize } from '../hooks/use-text-size';
import { COLORS, type TextColor, type TextVariant } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  isBold?: boolean;
}

const VARIANT_DEFAULTS: Record<TextVariant, { color: TextColor; isBold: boolean }> = {
  display: { color: 'primary', isBold: true },
  title: { color: 'primary', isBold: true },
  heading: { color: 'primary', isBold: true },
  body: { color: 'content', isBold: false },
  story: { color: 'content', isBold: false },
  caption: { color: 'secondary', isBold: false },
  label: { color: 'primary', isBold: true },
  toolbar: { color: 'primary', isBold: true },
  tab: { color: 'secondary', isBold: false },
  person: { color: 'primary', isBold: true },
};

/** All of the app's text. `className` is for layout: size, colour and weight come from props. */
export function Text({
  variant = 'body',
  color = VARIANT_DEFAULTS[variant].color,
  isBold = VARIANT_DEFAULTS[variant].isBold,
  className = '',
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const textSize = useTextSize(variant);
  // Person mode paginates, so its text arrives with the lines already broken.
  const canWrap = typeof children === 'string' && variant !== 'person';
  const { ref, wrappedText } = usePhraseWrapping(canWrap ? children : '', textSize);
  return (
    <NativeText
      ref={ref}
      className={`max-w-full ${isBold ? 'font-strong' : 'font-regular'} ${className}`}
      style={[{ ...textSize, color: COLORS[color] }, style]}
      allowFontScaling={false}
      lineBreakStrategyIOS="standard"
      {...props}
    >
      {wrappedText ?? children}
    </NativeText>
  );
}

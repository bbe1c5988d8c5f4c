import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTextSize } from '../hooks/use-text-size';
import { COLORS } from '../theme';
import { FieldFrame, type FieldFrameProps } from './field-frame';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A text input in the app's font and colours, without a border or label. */
export function BareInput({ className = '', ...props }: InputProps): ReactNode {
  const { fontSize, lineHeight } = useTextSize('label');
  return (
    <TextInput
      className={`min-h-target py-2.5 font-regular text-primary ${className}`}
      // iOS sets the text of a single-line field off centre if it has a line height.
      style={props.multiline ? { fontSize, lineHeight } : { fontSize }}
      allowFontScaling={false}
      placeholderTextColor={COLORS.secondary}
      selectionColor={COLORS.memory}
      keyboardAppearance="dark"
      {...props}
    />
  );
}

export function TextField({
  label,
  hint,
  error,
  className = '',
  ...inputProps
}: FieldFrameProps & InputProps): ReactNode {
  const border = error ? 'border-error' : 'border-control';
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <BareInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={`rounded-card border bg-input px-4 focus:border-primary ${border} ${className}`}
        {...inputProps}
      />
    </FieldFrame>
  );
}

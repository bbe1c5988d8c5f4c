import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorText } from './error-text';
import { Text } from './text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string | null;
}

export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      <Text variant="label">{label}</Text>
      {children}
      <ErrorText message={error ?? null} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

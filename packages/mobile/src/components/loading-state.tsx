import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Spinner } from './spinner';
import { Text } from './text';

export function LoadingState({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="status" className="grow items-center justify-center gap-4 py-10">
      <Spinner size="large" />
      <Text variant="caption" className="text-center">
        {message ?? t('loading')}
      </Text>
    </View>
  );
}

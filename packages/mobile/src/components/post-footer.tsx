import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsStackedLayout } from '../hooks/use-text-size';

interface PostFooterProps {
  status: ReactNode;
  /** Icon buttons. */
  children: ReactNode;
}

export function PostFooter({ status, children }: PostFooterProps): ReactNode {
  const isStacked = useIsStackedLayout();
  return (
    <View
      className={`-mb-1.5 flex-row items-center justify-end gap-2 ${isStacked ? 'flex-wrap' : 'flex-nowrap'}`}
    >
      <View className="shrink grow">{status}</View>
      <View className="flex-row gap-1">{children}</View>
    </View>
  );
}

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
    <View className={isStacked ? 'gap-3' : 'flex-row items-center gap-2'}>
      <View className="shrink grow">{status}</View>
      <View className="-mb-1.5 flex-row justify-end gap-1">{children}</View>
    </View>
  );
}

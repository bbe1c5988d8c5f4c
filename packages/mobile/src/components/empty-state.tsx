import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  detail?: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({ icon, message, detail, children }: EmptyStateProps): ReactNode {
  useAnnouncement(message);
  return (
    <View className="grow justify-center gap-5 py-6">
      <View className="h-20 w-20 items-center justify-center self-center rounded-full border border-frame bg-card">
        <Icon name={icon} size={34} color="content" />
      </View>
      <View role="status" className="gap-2">
        <Text color="primary" className="text-center">
          {message}
        </Text>
        {detail ? (
          <Text variant="caption" className="text-center">
            {detail}
          </Text>
        ) : null}
      </View>
      {children && <View className="gap-3">{children}</View>}
    </View>
  );
}

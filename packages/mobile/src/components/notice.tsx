import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement';
import { useIsStackedLayout } from '../hooks/use-text-size';
import { useIsOnline } from '../stores/connectivity-store';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface NoticeProps {
  message: string;
  icon?: IconName;
  /** Actions, shown beneath the message. */
  children?: ReactNode;
}

/** A message that stays in the page for as long as its cause lasts. */
export function Notice({ message, icon = 'info', children }: NoticeProps): ReactNode {
  useAnnouncement(message);
  const isStacked = useIsStackedLayout();
  return (
    <Card>
      <View role="status" className="flex-row items-center gap-3">
        {!isStacked && <Icon name={icon} color="secondary" />}
        <Text variant="caption" color="content" className="shrink">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

/** Shows `message` while the device is offline. */
export function OfflineNotice({ message }: { message: string }): ReactNode {
  const isOnline = useIsOnline();
  return isOnline ? null : <Notice icon="wifi-off" message={message} />;
}

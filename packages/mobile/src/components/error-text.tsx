import type { ReactNode } from 'react';
import { useAnnouncement } from '../hooks/use-announcement';
import { Text } from './text';

/** An error beside the control that it concerns. Renders nothing when `message` is null. */
export function ErrorText({ message }: { message: string | null }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="caption" color="error" role="alert">
      {message}
    </Text>
  );
}

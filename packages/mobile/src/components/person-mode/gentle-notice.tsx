import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/use-announcement';
import { Icon, type IconName } from '../icon';
import { IllustratedText } from './illustrated-text';

const MAX_BADGE_SIZE = 128;
const ICON_SIZE_RATIO = 0.45;

/** One sentence in place of content. It names no cause, and never looks like an error. */
export function GentleNotice({ icon, message }: { icon: IconName; message: string }): ReactNode {
  useAnnouncement(message);

  function renderBadge(maxSize: number): ReactNode {
    const size = Math.min(maxSize, MAX_BADGE_SIZE);
    return (
      <View
        className="items-center justify-center rounded-full bg-memory/[0.12]"
        style={{ width: size, height: size }}
      >
        <Icon name={icon} size={size * ICON_SIZE_RATIO} color="memory" />
      </View>
    );
  }

  return (
    <View role="status" className="flex-1">
      <IllustratedText content={{ body: message }} renderArtwork={renderBadge} />
    </View>
  );
}

import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useIsStackedLayout } from '../hooks/use-text-size';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface CardHeaderProps {
  title: string;
  icon?: IconName;
  description?: string;
}

interface CardProps extends Partial<CardHeaderProps> {
  /** `memory` is the amber panel. */
  tone?: 'neutral' | 'memory';
  children?: ReactNode;
}

export function Card({ title, icon, description, tone, children }: CardProps): ReactNode {
  const surface = tone === 'memory' ? 'border-memory/50 bg-memory/[0.08]' : 'border-frame bg-card';
  return (
    <View className={`gap-4 rounded-card border p-4 ${surface}`}>
      {title ? <CardHeader title={title} icon={icon} description={description} /> : null}
      {children}
    </View>
  );
}

/** A card that opens another screen or a dialog. */
export function LinkCard({
  onPress,
  ...header
}: CardHeaderProps & { onPress: () => void }): ReactNode {
  const spacing = useIsStackedLayout() ? 'gap-0 pr-0.5' : 'gap-1 pr-2';
  return (
    <Pressable
      role="button"
      aria-label={[header.title, header.description].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      className={`min-h-target flex-row items-center rounded-card border border-control bg-card py-4 pl-4 active:opacity-70 ${spacing}`}
    >
      <View className="flex-1">
        <CardHeader {...header} />
      </View>
      <Icon name="chevron-right" color="secondary" />
    </Pressable>
  );
}

function CardHeader({ title, icon, description }: CardHeaderProps): ReactNode {
  const isStacked = useIsStackedLayout();
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        {icon && !isStacked && (
          <View className="h-10 w-10 items-center justify-center rounded-card bg-frame">
            <Icon name={icon} size={22} color="content" />
          </View>
        )}
        <Text variant="label" className="shrink">
          {title}
        </Text>
      </View>
      {description ? <Text variant="caption">{description}</Text> : null}
    </View>
  );
}

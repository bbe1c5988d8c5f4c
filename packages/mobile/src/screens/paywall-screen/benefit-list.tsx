import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { useIsStackedLayout } from '../../hooks/use-text-size';

const BENEFITS = [
  { name: 'searches', icon: 'mic' },
  { name: 'cards', icon: 'book-open' },
  { name: 'album', icon: 'disc' },
  { name: 'family', icon: 'users' },
] as const;

export function BenefitList(): ReactNode {
  const { t } = useTranslation('paywall');
  const isStacked = useIsStackedLayout();
  return (
    <Card tone="memory">
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} accessible className="flex-row items-center gap-3">
          {!isStacked && (
            <View className="h-10 w-10 items-center justify-center rounded-card bg-memory">
              <Icon name={icon} size={22} color="inverse" />
            </View>
          )}
          <View className="shrink">
            <Text variant="label">{t(`benefits.${name}.title`)}</Text>
            <Text variant="caption">{t(`benefits.${name}.detail`)}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { useStartHum } from '../../hooks/use-start-hum';
import { useFamily } from '../../stores/account-store';

export function HumSection(): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const startHum = useStartHum();
  const { searchesLeft } = useFamily().entitlement;
  return (
    <View className="gap-2">
      <Pressable
        role="button"
        aria-label={t('common:humToFind')}
        onPress={startHum}
        className="items-center gap-2 rounded-pill bg-primary px-3 pb-4 pt-6 active:opacity-70"
      >
        <View className="rounded-full bg-page p-1.5">
          <View className="rounded-full border border-primary/20 p-1.5">
            <View className="h-15 w-15 items-center justify-center rounded-full border border-primary/20">
              <Icon name="mic" size={34} />
            </View>
          </View>
        </View>
        <Text variant="title" color="inverse" className="text-center">
          {t('common:humToFind')}
        </Text>
      </Pressable>
      <Text variant="caption" className="text-center">
        {searchesLeft === null
          ? t('unlimitedSearches')
          : t('searchesLeft', { count: searchesLeft })}
      </Text>
    </View>
  );
}

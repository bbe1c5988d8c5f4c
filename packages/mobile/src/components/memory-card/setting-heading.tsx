import { isSensitiveSetting, REGION_NAMES, type CardSetting } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEraYear } from '../../hooks/use-era-year';
import { useLanguage } from '../../stores/preferences-store';
import { Text } from '../text';

export function SettingHeading({ setting }: { setting: CardSetting }): ReactNode {
  const { t } = useTranslation(['memoryCard', 'common']);
  const { year, age, region, framing } = setting;
  const eraYear = useEraYear(year);
  const place = REGION_NAMES[region][useLanguage()];

  if (isSensitiveSetting(setting)) return <Text variant="heading">{place}</Text>;
  return (
    <View accessible className="border-b border-memory/30 pb-4">
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        <Text variant="title">{t('common:year', { year })}</Text>
        <Text color="secondary">{eraYear}</Text>
      </View>
      <Text variant="label">{t('ageAndPlace', { age, place })}</Text>
      <Text variant="caption">{t(`framing.${framing}`)}</Text>
    </View>
  );
}

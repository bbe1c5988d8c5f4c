import { isSensitiveSetting, REGION_NAMES, type CardSetting } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEraYear } from '../../hooks/use-era-year';
import { useLanguage } from '../../stores/preferences-store';
import { Text } from '../text';

export function SettingHeading({ setting }: { setting: CardSetting }): ReactNode {
  const { t } = useTranslation('memoryCard');
  const { year, age, region, framing } = setting;
  const eraYear = useEraYear(year);
  const place = REGION_NAMES[region][useLanguage()];

  if (isSensitiveSetting(setting)) return <Text variant="heading">{place}</Text>;
  return (
    <View accessible>
      <Text variant="caption">{t(`framing.${framing}`)}</Text>
      <Text variant="heading">{t('year', { year, eraYear })}</Text>
      <Text variant="label" color="memory">
        {t('ageAndPlace', { age, place })}
      </Text>
    </View>
  );
}

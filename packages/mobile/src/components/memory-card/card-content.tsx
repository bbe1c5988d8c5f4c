import type { MemoryCard } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsStackedLayout } from '../../hooks/use-text-size';
import { Text } from '../text';
import { SettingHeading } from './setting-heading';

export function CardContent({ card }: { card: MemoryCard }): ReactNode {
  const { t } = useTranslation('memoryCard');
  const layout = useIsStackedLayout() ? 'flex-col' : 'flex-row gap-3';
  return (
    <>
      <SettingHeading setting={card.setting} />
      <Text variant="story">{card.story}</Text>
      <Text variant="label" color="memory" role="heading" className="mt-2">
        {t('questions')}
      </Text>
      <View role="list" className="gap-2">
        {card.questions.map((question, index) => (
          <View
            key={question}
            role="listitem"
            accessible
            className={`rounded-card bg-page p-3.5 ${layout}`}
          >
            <Text color="memory" isBold>
              {index + 1}
            </Text>
            <Text color="primary" className="shrink">
              {question}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

import type { MemoryCard } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsStackedLayout } from '../../hooks/use-text-size';
import { Icon } from '../icon';
import { Text } from '../text';
import { SettingHeading } from './setting-heading';

export function CardContent({ card }: { card: MemoryCard }): ReactNode {
  const { t } = useTranslation('memoryCard');
  const isStacked = useIsStackedLayout();
  return (
    <>
      <SettingHeading setting={card.setting} />
      <Text variant="story">{card.story}</Text>
      <Text variant="label" color="memory" role="heading" className="mt-2">
        {t('questions')}
      </Text>
      {/* Unnumbered, so that they do not read as a quiz. */}
      <View role="list" className="gap-2">
        {card.questions.map((question) => (
          <View
            key={question}
            role="listitem"
            className="flex-row items-center gap-3 rounded-card bg-page p-3"
          >
            {!isStacked && <Icon name="message-circle" size={22} color="memory" />}
            <Text color="primary" className="shrink">
              {question}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { useFamily } from '../../stores/account-store';

interface KeepRecordingChoiceProps {
  isChecked: boolean;
  isDisabled: boolean;
  onChange: (isChecked: boolean) => void;
}

export function KeepRecordingChoice({
  isChecked,
  isDisabled,
  onChange,
}: KeepRecordingChoiceProps): ReactNode {
  const { t } = useTranslation('teach');
  const { name } = useFamily().person;
  const hint = t(isChecked ? 'review.keptHint' : 'review.notKeptHint', { name });
  return (
    <Pressable
      role="checkbox"
      aria-label={t('review.keepRecording')}
      aria-checked={isChecked}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      className={`gap-2 rounded-card border bg-card p-4 active:opacity-70 ${isChecked ? 'border-primary' : 'border-control'}`}
    >
      <View className="flex-row items-center gap-3">
        <Icon name={isChecked ? 'check-square' : 'square'} size={30} />
        <Text variant="label" className="shrink">
          {t('review.keepRecording')}
        </Text>
      </View>
      <Text variant="caption">{hint}</Text>
    </Pressable>
  );
}

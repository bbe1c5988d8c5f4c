import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';
import { ProgressBar } from '../../components/progress-bar';
import { Screen } from '../../components/screen';
import { ScreenTitle } from '../../components/screen-title';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../hooks/use-announcement';
import { SETUP_STEPS, type SetupStep } from './use-setup';

interface StepScreenProps {
  step: SetupStep;
  onBack?: () => void;
  children: ReactNode;
}

export function StepScreen({ step, onBack, children }: StepScreenProps): ReactNode {
  const { t } = useTranslation('setup');
  const stepNumber = SETUP_STEPS.indexOf(step) + 1;
  const title = t(`${step}.title`);
  useAnnouncement(title);

  // The steps share one route, so Android's Back would otherwise close the app.
  useEffect(() => {
    if (!onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <Screen onBack={onBack}>
      <View className="gap-2">
        <Text variant="caption">
          {t('progress', { stepNumber, stepCount: SETUP_STEPS.length })}
        </Text>
        <ProgressBar ratio={stepNumber / SETUP_STEPS.length} />
      </View>
      <ScreenTitle title={title} subtitle={t(`${step}.subtitle`)} />
      {children}
    </Screen>
  );
}

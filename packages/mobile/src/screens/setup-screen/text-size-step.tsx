import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { InviteCodeCard } from '../../components/invite-code-card';
import { Text } from '../../components/text';
import { TextSizeChoice } from '../../components/text-size-choice';
import { useUser } from '../../stores/account-store';
import { useTextScale } from '../../stores/preferences-store';
import { confirmTextScale } from '../../stores/setup-actions';
import { StepScreen } from './step-screen';

export function TextSizeStep(): ReactNode {
  const { t } = useTranslation('setup');
  const textScale = useTextScale();
  const { role } = useUser();
  return (
    <StepScreen step="textSize">
      <TextSizeChoice />
      <Card tone="memory">
        <Text>{t('textSize.sample')}</Text>
      </Card>
      <Button label={t('finish')} onPress={() => confirmTextScale(textScale)} />
      {role === 'owner' && <InviteCodeCard />}
    </StepScreen>
  );
}

import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorMessage } from '../hooks/use-error-message';
import { useAppNavigation } from '../navigation/routes';
import { showSuccessToast } from '../stores/toast-store';
import { Button } from './button';
import { ConfirmDialog } from './confirm-dialog';
import { ErrorText } from './error-text';
import { Screen } from './screen';

interface FormScreenProps {
  title: string;
  subtitle?: string;
  hasChanges: boolean;
  /** Shown beside the Save button, for field errors that may be out of view. */
  validationMessage?: string | null;
  submission: Pick<UseMutationResult, 'isPending' | 'isSuccess' | 'error'>;
  onSave: () => void;
  children: ReactNode;
}

/** A form that goes back once it is saved, and asks before it discards changes. */
export function FormScreen({
  title,
  subtitle,
  hasChanges,
  validationMessage,
  submission,
  onSave,
  children,
}: FormScreenProps): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const errorMessage = useErrorMessage(submission.error);

  usePreventRemove(hasChanges && !submission.isSuccess, ({ data }) =>
    setBlockedAction(data.action),
  );

  const closeForm = useEffectEvent(() => {
    showSuccessToast(t('form.saved'));
    navigation.goBack();
  });
  useEffect(() => {
    if (submission.isSuccess) closeForm();
  }, [submission.isSuccess]);

  return (
    <Screen title={title} subtitle={subtitle} onBack={navigation.goBack}>
      {children}
      <View className="gap-3">
        <ErrorText message={validationMessage ?? errorMessage} />
        <Button label={t('common:save')} isBusy={submission.isPending} onPress={onSave} />
      </View>
      {blockedAction && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={t('form.discardTitle')}
          confirmLabel={t('common:discard')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}

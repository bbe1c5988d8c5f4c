import { LIMITS, nameSchema } from '@anouta/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../components/form-screen';
import { TextField } from '../components/text-field';
import { useUser } from '../stores/account-store';
import { saveDisplayName } from '../stores/family-actions';

export function DisplayNameScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'setup', 'profile']);
  const user = useUser();
  const [text, setText] = useState(user.displayName);
  const [wasValidated, setWasValidated] = useState(false);
  const submission = useMutation({ mutationFn: saveDisplayName });
  const displayName = nameSchema.safeParse(text).data;

  function submitForm(): void {
    setWasValidated(true);
    if (displayName && !submission.isPending) submission.mutate(displayName);
  }

  const nameError = t('profile:nameError', { max: LIMITS.maxNameLength });
  return (
    <FormScreen
      title={t('sections.account')}
      subtitle={user.email ?? undefined}
      hasChanges={text !== user.displayName}
      submission={submission}
      onSave={submitForm}
    >
      <TextField
        label={t('setup:family.displayName')}
        hint={t('setup:family.displayNameHint')}
        error={wasValidated && !displayName ? nameError : null}
        value={text}
        onChangeText={setText}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}

import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { FormScreen } from '../components/form-screen';
import { ProfileFields } from '../components/profile-fields';
import { useProfileForm } from '../hooks/use-profile-form';
import { useFamily } from '../stores/account-store';
import { saveProfile } from '../stores/family-actions';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'profile']);
  const form = useProfileForm(useFamily().person);
  const [initialDraft] = useState(form.draft);
  const submission = useMutation({ mutationFn: saveProfile });

  function submitForm(): void {
    const profile = form.validateProfile();
    if (profile) submission.mutate(profile);
  }

  return (
    <FormScreen
      title={t('profile.title')}
      subtitle={t('profile.subtitle')}
      hasChanges={!shallow(form.draft, initialDraft)}
      validationMessage={Object.keys(form.errors).length > 0 ? t('profile:checkFields') : null}
      submission={submission}
      onSave={submitForm}
    >
      <ProfileFields form={form} />
    </FormScreen>
  );
}

import { LIMITS } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { ChipGroup } from '../../components/chip-group';
import { ErrorText } from '../../components/error-text';
import { TextField } from '../../components/text-field';
import { StepScreen } from './step-screen';
import type { Setup } from './use-setup';

const MODES = ['create', 'join'] as const;

export function FamilyStep({ setup }: { setup: Setup }): ReactNode {
  const { t } = useTranslation('setup');
  const { familyDraft, familyErrors, updateFamilyDraft } = setup;
  return (
    <StepScreen step="family" onBack={setup.returnToProfile}>
      <ChipGroup
        accessibilityLabel={t('family.title')}
        options={MODES.map((mode) => ({ value: mode, label: t(`family.mode.${mode}`) }))}
        value={familyDraft.mode}
        onChange={(mode) => updateFamilyDraft({ mode })}
      />
      <TextField
        label={t('family.displayName')}
        hint={t('family.displayNameHint')}
        error={familyErrors.displayName}
        value={familyDraft.displayName}
        onChangeText={(displayName) => updateFamilyDraft({ displayName })}
        autoCapitalize="words"
        autoComplete="given-name"
        returnKeyType="done"
      />
      {familyDraft.mode === 'join' && (
        <TextField
          label={t('family.inviteCode')}
          hint={t('family.inviteCodeHint', { length: LIMITS.inviteCodeLength })}
          error={familyErrors.inviteCode}
          value={familyDraft.inviteCode}
          onChangeText={(inviteCode) => updateFamilyDraft({ inviteCode })}
          onSubmitEditing={setup.submitFamily}
          keyboardType="ascii-capable"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          className="tracking-[6px]"
        />
      )}
      <ErrorText message={familyErrors.request} />
      <Button
        label={t(`family.submit.${familyDraft.mode}`)}
        isBusy={setup.isSubmitting}
        onPress={setup.submitFamily}
      />
    </StepScreen>
  );
}

import { getJapaneseEraYear } from '@anouta/core';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import type { ProfileForm } from '../../hooks/use-profile-form';
import { TextField } from '../text-field';
import { RegionField } from './region-field';

export function ProfileFields({ form }: { form: ProfileForm }): ReactNode {
  const { t } = useTranslation('profile');
  const birthYearInput = useRef<TextInput>(null);
  const { draft, birthYear, errors, updateDraft } = form;
  const birthYearHint =
    birthYear === null
      ? t('birthYearHint')
      : t('birthYearParsed', { year: birthYear, eraYear: getJapaneseEraYear(birthYear)?.label });

  return (
    <View className="gap-6">
      <TextField
        label={t('name')}
        hint={t('nameHint')}
        error={errors.name}
        value={draft.name}
        onChangeText={(name) => updateDraft({ name })}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => birthYearInput.current?.focus()}
      />
      {/* The full keyboard, because the year may be typed as 昭和20. */}
      <TextField
        ref={birthYearInput}
        label={t('birthYear')}
        hint={birthYearHint}
        error={errors.birthYear}
        value={draft.birthYear}
        onChangeText={(text) => updateDraft({ birthYear: text })}
        autoComplete="off"
        returnKeyType="done"
      />
      <RegionField
        label={t('hometown')}
        error={errors.hometownRegion}
        value={draft.hometownRegion}
        onChange={(hometownRegion) => updateDraft({ hometownRegion })}
      />
      <RegionField
        label={t('youthRegion')}
        hint={t('youthRegionHint')}
        isOptional
        value={draft.youthRegion}
        onChange={(youthRegion) => updateDraft({ youthRegion })}
      />
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { setLanguage, useLanguage } from '../stores/preferences-store';
import { ChipGroup } from './chip-group';

/** Each language is named in itself, so that it can be found from the other. */
const OPTIONS = [
  { value: 'ja', label: '日本語' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageChoice({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <ChipGroup
      accessibilityLabel={t('language')}
      options={OPTIONS}
      value={language}
      onChange={setLanguage}
      className={className}
    />
  );
}

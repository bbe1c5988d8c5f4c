// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './locales/en';
import { ja } from './locales/ja';
import { logError } from './services/errors/log-error';
import { getLanguage, usePreferencesStore } from './stores/preferences-store';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** Loads the translations and keeps i18next on the language of the preferences store. */
export function initializeI18n(): void {
  i18next
    .use(initReactI18next)
    .init({
      resources: { ja, en },
      lng: getLanguage(),
      fallbackLng: 'ja',
      defaultNS: 'common',
      interpolation: { escapeValue: false },
    })
    .catch(logError);

  usePreferencesStore.subscribe(() => {
    if (i18next.language !== getLanguage()) i18next.changeLanguage(getLanguage()).catch(logError);
  });
}

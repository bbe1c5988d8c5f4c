import type { Language, TextScale } from '@anouta/core';
import { getLocales } from 'expo-localization';
import { createPersistedStore } from './persisted-store';

interface Preferences {
  deviceLanguage: Language;
  /** Null until the user overrides the device's language. */
  chosenLanguage: Language | null;
  textScale: TextScale;
}

export const usePreferencesStore = createPersistedStore<Preferences>({
  name: 'preferences',
  version: 1,
  scope: 'device',
  initialState: { deviceLanguage: readDeviceLanguage(), chosenLanguage: null, textScale: 'large' },
  partialize: ({ chosenLanguage, textScale }) => ({ chosenLanguage, textScale }),
});

function readDeviceLanguage(): Language {
  return getLocales()[0].languageCode === 'ja' ? 'ja' : 'en';
}

function selectLanguage({ chosenLanguage, deviceLanguage }: Preferences): Language {
  return chosenLanguage ?? deviceLanguage;
}

export function getLanguage(): Language {
  return selectLanguage(usePreferencesStore.getState());
}

export function useLanguage(): Language {
  return usePreferencesStore(selectLanguage);
}

export function setLanguage(chosenLanguage: Language): void {
  usePreferencesStore.setState({ chosenLanguage });
}

/** Android changes the language without restarting the app. */
export function refreshDeviceLanguage(): void {
  usePreferencesStore.setState({ deviceLanguage: readDeviceLanguage() });
}

export function useTextScale(): TextScale {
  return usePreferencesStore((preferences) => preferences.textScale);
}

export function setTextScale(textScale: TextScale): void {
  usePreferencesStore.setState({ textScale });
}

import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// eslint-disable-next-line import/no-named-as-default-member -- these are the shared instance's methods
void i18next.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: getLocales()[0].languageCode ?? 'en',
  supportedLngs: ['en'],
  fallbackLng: 'en',
  initAsync: false,
  // React shows every value as text already.
  interpolation: { escapeValue: false },
});

/** For wording that is needed outside a component. */
export { t } from 'i18next';

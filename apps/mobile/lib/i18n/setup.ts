import { use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from '@/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void addPlugin(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React shows text as text. Escaping here would print "&amp;" in a name.
  interpolation: { escapeValue: false },
});

import { use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { en } from '@/locales/en';
import signIn from '@/locales/en/account/sign-in.json';
import common from '@/locales/en/common.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void addPlugin(initReactI18next).init({
  lng: 'en',
  // The web's first download holds only what sign-in says. `all-strings.ts` adds the rest.
  resources: { en: { translation: { common, account: { signIn } } } },
  initAsync: false,
  // React shows text as text. Escaping here would print "&amp;" in a name.
  interpolation: { escapeValue: false },
});

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { burns } from './pt-br/burns';
import { common } from './pt-br/common';
import { home } from './pt-br/home';
import { saved } from './pt-br/saved';
import { tool } from './pt-br/tool';

const resources = { burns, common, home, saved, tool };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'pt-BR',
  fallbackLng: false,
  resources: { 'pt-BR': resources },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders interpolated values as text, never as markup.
  interpolation: { escapeValue: false },
});

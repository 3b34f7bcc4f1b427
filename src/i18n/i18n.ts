import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { burns } from './pt-br/burns';
import { charts } from './pt-br/charts';
import { common } from './pt-br/common';
import { cpr } from './pt-br/cpr';
import { formulas } from './pt-br/formulas';
import { home } from './pt-br/home';
import { lookups } from './pt-br/lookups';
import { saved } from './pt-br/saved';
import { settings } from './pt-br/settings';
import { snap } from './pt-br/snap';
import { tape } from './pt-br/tape';
import { tool } from './pt-br/tool';
import { vitals } from './pt-br/vitals';

const resources = {
  burns,
  charts,
  common,
  cpr,
  formulas,
  home,
  lookups,
  saved,
  settings,
  snap,
  tape,
  tool,
  vitals,
};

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

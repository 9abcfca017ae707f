import 'intl-pluralrules';

import { createInstance } from 'i18next';

import * as en from './en';
import * as zh from './zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: { ...en } }, zh: { translation: { ...zh } } },
  initAsync: false,
  // React renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type ResourceKey } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { isolatePlaceholders } from './bidi';
import { en } from './en';
import { hi } from './hi';
import { ur } from './ur';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function isolateMessages(messages: ResourceKey): ResourceKey {
  if (typeof messages === 'string') return isolatePlaceholders(messages);
  return Object.fromEntries(
    Object.entries<ResourceKey>(messages).map(([key, value]) => [key, isolateMessages(value)]),
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {
    en: { translation: en },
    ur: { translation: isolateMessages(ur) },
    hi: { translation: hi },
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Strings are drawn as native text. Code that builds HTML escapes them itself.
  interpolation: { escapeValue: false },
});

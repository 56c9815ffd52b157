// Hermes has no `Intl.PluralRules`.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { es } from './es';
import { addManyPlurals } from './plurals';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en }, es: { translation: addManyPlurals(es) } },
  initAsync: false,
  // React renders these strings as text, so they need no HTML escaping.
  interpolation: { escapeValue: false },
});

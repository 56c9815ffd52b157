import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React renders these strings as text, so they need no HTML escaping.
  interpolation: { escapeValue: false },
});

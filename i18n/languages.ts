/** Each name is in its own language, so that its speakers can find it from any other. */
export const languageNames = { en: 'English', es: 'Español' };

export type Language = keyof typeof languageNames;

/** The first of `languageCodes` that the app has, or else English. */
export function chooseLanguage(languageCodes: string[]): Language {
  return languageCodes.find((code): code is Language => code in languageNames) ?? 'en';
}

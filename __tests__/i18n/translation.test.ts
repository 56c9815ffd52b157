import { i18n } from '../../i18n';
import { en } from '../../i18n/en';
import { es } from '../../i18n/es';
import { chooseLanguage } from '../../i18n/languages';

function listTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(translation) {
  return Object.fromEntries(
    listTexts(translation).map(([key, text]) => [
      key,
      text.match(/{{\w+}}|\$t\(.+?\)/g)?.sort() ?? [],
    ]),
  );
}

test('each Spanish text has the placeholders of its English text', () => {
  expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
});

test.each([
  [0, 'Sin trabajos'],
  [1, '1 trabajo'],
  [2, '2 trabajos'],
])('a count of %d takes its Spanish plural', (count, expected) => {
  expect(i18n.t('board.jobCount', { count, lng: 'es' })).toBe(expected);
});

test('every Spanish plural has a text for a million', () => {
  const keys = listTexts(es)
    .map(([key]) => key)
    .filter(key => key.endsWith('_other'));
  const options = { count: 1_000_000, lng: 'es' };

  const texts = keys.map(key => i18n.t(key.replace(/_other$/, ''), options));

  expect(texts).toEqual(keys.map(key => i18n.t(key, options)));
});

test.each([
  [['es', 'en'], 'es'],
  [['en', 'es'], 'en'],
  [['pt', 'es'], 'es'],
  [['pt'], 'en'],
  [[], 'en'],
])('a device that prefers %j gets %s', (languageCodes, expected) => {
  expect(chooseLanguage(languageCodes)).toBe(expected);
});

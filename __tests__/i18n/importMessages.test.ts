import { i18n } from '../../i18n';
import { translateImportMessage } from '../../screens/imports/messageText';

beforeEach(() => i18n.changeLanguage('es'));

test('a refused field is named with its error in Spanish', () => {
  const field = {
    field: 'staticLevelFt',
    value: '“300”',
    errorCode: 'below_well_bottom',
    limit: 240,
  };

  const text = translateImportMessage({ code: 'invalid_fields', fields: [field] });

  expect(text).toBe('Nivel estático “300”: Es más profundo que el pozo (240 ft).');
});

test('a date in a message is in Spanish order', () => {
  const values = {
    text: '“8/3/2019”',
    rowNumber: '2',
    readDate: '2019-08-03',
    example: '2019-08-03',
  };

  expect(translateImportMessage({ code: 'date_order', values })).toContain(
    'se lee como 3 ago 2019',
  );
});

test('a cell that looks like a placeholder stays as it is', () => {
  const values = { title: '{{text}}', text: '“$t(common.add)”' };

  expect(translateImportMessage({ code: 'not_year', values })).toMatch(
    /^{{text}} “\$t\(common\.add\)” no es/,
  );
});

import { normalizePhone, normalizeText } from '../../domain/customers/searchText';

test.each([
  [' Dana Whitfield ', 'dana whitfield'],
  ['Dana  Whitfield', 'dana whitfield'],
  ['4182 Quarry Rd., #2', '4182 quarry rd 2'],
  ['O’Neil-Peña', 'oneil pena'],
])('the text %j normalizes to %j', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test.each([
  ['(512) 555-0142', '5125550142'],
  ['1-512-555-0142', '5125550142'],
  [' +1 512', '512'],
  ['142', '142'],
])('the phone number %j normalizes to %j', (phone, expected) => {
  expect(normalizePhone(phone)).toBe(expected);
});

import { formatRequestExcerpt } from '../../domain/homeowners/requestExcerpt';

test('a short message is kept whole, on one line', () => {
  expect(formatRequestExcerpt('No water.\r\n\r\nPlease call.')).toBe('No water. Please call.');
});

test('a long message is cut after a whole word', () => {
  expect(formatRequestExcerpt('pressure '.repeat(20))).toBe(`${'pressure '.repeat(7)}pressure…`);
});

test('a message without spaces is cut between code points', () => {
  expect(formatRequestExcerpt('💧'.repeat(100))).toBe(`${'💧'.repeat(80)}…`);
});

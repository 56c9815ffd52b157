import { expect, test } from 'vitest';
import { parseConfig } from './config';

test('a missing setting is named in the error', () => {
  expect(() => parseConfig({})).toThrow(/DATABASE_URL/);
});

test('a short SECRET_KEY is refused with the command that generates one', () => {
  expect(() => parseConfig({ SECRET_KEY: 'secret' })).toThrow(/openssl rand -hex 32/);
});

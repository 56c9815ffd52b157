import { expect, test } from 'vitest';
import { parseConfig } from './config';

test('a missing setting is named in the error', () => {
  expect(() => parseConfig({})).toThrow(/DATABASE_URL/);
});

test('a short SECRET_KEY is refused with the command that generates one', () => {
  expect(() => parseConfig({ SECRET_KEY: 'secret' })).toThrow(/openssl rand -hex 32/);
});

test('a gateway address with a password before its host is refused, without quoting it', () => {
  const parse = () => parseConfig({ KANNEL_URL: 'https://wellhead:hunter2@sms.example/sendsms' });

  expect(parse).toThrow(/no user:password@ before the host/);
  expect(parse).not.toThrow(/hunter2/);
});

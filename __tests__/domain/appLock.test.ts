import { hasLockTimeoutExpired } from '../../domain/appLock';
import { isValidPin } from '../../domain/pin';

const leftAt = { wallMs: 1_800_000_000_000, monotonicMs: 50_000 };

test.each([
  { title: 'just under 5 minutes', wallSeconds: 299, monotonicSeconds: 299, expected: false },
  { title: 'exactly 5 minutes', wallSeconds: 300, monotonicSeconds: 300, expected: true },
  { title: 'an hour of device sleep', wallSeconds: 3600, monotonicSeconds: 10, expected: true },
  { title: 'a clock set to yesterday', wallSeconds: -86_400, monotonicSeconds: 5, expected: true },
  { title: 'a clock set back partly', wallSeconds: 60, monotonicSeconds: 120, expected: true },
  { title: 'a network time correction', wallSeconds: 59, monotonicSeconds: 60, expected: false },
])('after $title the timeout has expired: $expected', testCase => {
  const returnedAt = {
    wallMs: leftAt.wallMs + testCase.wallSeconds * 1000,
    monotonicMs: leftAt.monotonicMs + testCase.monotonicSeconds * 1000,
  };

  expect(hasLockTimeoutExpired(leftAt, returnedAt)).toBe(testCase.expected);
});

test('a PIN is 4 to 6 digits', () => {
  const candidates = ['', '123', '0042', '123456', '1234567', '12a4'];

  expect(candidates.filter(isValidPin)).toEqual(['0042', '123456']);
});

import { buildUsage } from '@/tests/factories/usage';

import { getRemainingCount, getTimeUntilReset, isQuotaSpent } from './quota';

const resetAt = '2027-03-02T00:00:00Z';

test('the remaining count is zero when Plus expired after more than the free limit', () => {
  expect(getRemainingCount(buildUsage({ scans: 40 }), 'scans')).toBe(0);
});

test.each([
  ['2027-03-01T23:59:59Z', true],
  ['2027-03-02T00:00:00Z', false],
])('at %s, isQuotaSpent for 3 of 3 scans is %s', (now, expected) => {
  expect(isQuotaSpent(buildUsage({ scans: 3, resetAt }), 'scans', new Date(now))).toBe(expected);
});

test('the time until the reset rounds up to a minute', () => {
  expect(getTimeUntilReset(resetAt, new Date('2027-03-01T16:20:30Z'))).toEqual({
    hours: 7,
    minutes: 40,
  });
});

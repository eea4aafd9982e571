import { buildQuestionSummary } from '@/tests/factories/questions';

import { buildHistoryRows, mergeHistory } from './history';

const newer = buildQuestionSummary({ id: 'newer', createdAt: '2027-03-03T00:05:00Z' });
const older = buildQuestionSummary({ id: 'older', createdAt: '2027-03-02T23:55:00Z' });

test('records and submissions are sorted newest first', () => {
  expect(mergeHistory([newer], [older])).toEqual([newer, older]);
});

test('a record replaces the submission with its ID', () => {
  expect(mergeHistory([newer], [{ ...newer, status: 'unconfirmed' }])).toEqual([newer]);
});

test.each([
  ['2027-03-03T09:00:00Z', ['today', 'newer', 'earlier', 'older']],
  ['2027-03-04T09:00:00Z', ['earlier', 'newer', 'older']],
])('at %s the rows are %j', (now, expectedKeys) => {
  const rows = buildHistoryRows([newer, older], new Date(now));

  expect(rows.map(({ key }) => key)).toEqual(expectedKeys);
});

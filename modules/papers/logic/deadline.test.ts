import { buildPaper } from '@/tests/factories/papers';

import {
  advanceClock,
  computeRemainingSeconds,
  computeSubmittedAt,
  computeTimeUsed,
  createClock,
  getUrgency,
  hasDeadlinePassed,
} from './deadline';

const paper = buildPaper({ startedAt: '2027-03-03T12:00:00Z', durationMin: 15 });

function parseTime(time: string): Date {
  return new Date(`2027-03-03T${time}Z`);
}

/** Every argument is a reading of the phone's clock; the paper arrives at the first. */
function buildClock(receivedTime: string, ...laterTimes: string[]) {
  return laterTimes.reduce(
    (clock, time) => advanceClock(paper, clock, parseTime(time)),
    createClock(paper, parseTime(receivedTime)),
  );
}

test.each([
  ['correct', '12:00', '12:05'],
  ['three hours fast', '15:00', '15:05'],
  ['three hours slow', '09:00', '09:05'],
])('a phone clock that is %s gives the full duration', (_, receivedTime, laterTime) => {
  expect(computeRemainingSeconds(paper, buildClock(receivedTime, laterTime))).toBe(600);
});

test('time that passed before the download is counted', () => {
  const clock = createClock({ ...paper, serverTime: '2027-03-03T12:14:00Z' }, parseTime('09:00'));

  expect(computeRemainingSeconds(paper, clock)).toBe(60);
});

test('setting the phone clock back does not increase the remaining time', () => {
  expect(computeRemainingSeconds(paper, buildClock('12:00', '12:05', '11:00'))).toBe(600);
});

test('the countdown continues after the phone clock is set back', () => {
  expect(computeRemainingSeconds(paper, buildClock('12:00', '12:05', '11:00', '11:01'))).toBe(540);
});

test('setting the phone clock back does not reopen an overdue paper', () => {
  expect(hasDeadlinePassed(paper, buildClock('12:00', '12:16', '12:01'))).toBe(true);
});

test.each([
  ['12:14:59.999', 1],
  ['12:15', 0],
  ['12:16', 0],
])('the remaining time at %s is %d seconds', (time, expected) => {
  expect(computeRemainingSeconds(paper, buildClock('12:00', time))).toBe(expected);
});

test('submittedAt is on the server clock', () => {
  expect(computeSubmittedAt(paper, buildClock('09:00', '09:07'))).toEqual(parseTime('12:07'));
});

test('submittedAt of an overdue paper is the deadline', () => {
  expect(computeSubmittedAt(paper, buildClock('12:00', '20:00'))).toEqual(parseTime('12:15'));
});

test.each([
  ['12:00:10', { usedMinutes: 1, isTimedOut: false }],
  ['12:14:59', { usedMinutes: 15, isTimedOut: false }],
  ['12:15:00', { usedMinutes: 15, isTimedOut: true }],
])('a submission at %s used %j', (time, expected) => {
  const submittedAt = parseTime(time).toISOString();

  expect(computeTimeUsed({ ...paper, submittedAt })).toEqual(expected);
});

test.each([
  [301, 'normal'],
  [300, 'warning'],
  [61, 'warning'],
  [60, 'critical'],
])('the urgency with %d seconds left is %s', (remainingSeconds, expected) => {
  expect(getUrgency(remainingSeconds)).toBe(expected);
});

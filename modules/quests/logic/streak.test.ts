import { projectStreak } from './streak';

const streak = { current: 4, best: 5, recentDates: ['2027-12-30'] };

test.each([
  ['lasts through the next day', [], '2027-12-31', [4, 5]],
  ['resets after a missed day', [], '2028-01-01', [0, 5]],
  ['counts a date once', ['2027-12-30'], '2027-12-30', [4, 5]],
  ['grows over the year’s end', ['2028-01-01', '2027-12-31'], '2028-01-01', [6, 6]],
  ['restarts after a gap', ['2028-01-01'], '2028-01-01', [1, 5]],
  ['survives travel to an earlier date', [], '2027-12-29', [4, 5]],
])('a streak %s', (_behaviour, activeDates, today, expected) => {
  const { current, best } = projectStreak(streak, activeDates, today);

  expect([current, best]).toEqual(expected);
});

import { buildTopic } from '@/tests/factories/practice';

import { findSuggestedTopic, sortWeakestFirst } from './topicOrder';

function buildTopics(masteries: (number | null)[]) {
  return masteries.map((mastery) => buildTopic({ mastery }));
}

test('started topics come first, weakest first', () => {
  const topics = sortWeakestFirst(buildTopics([null, 0.9, 0, 0.4]));

  expect(topics.map(({ mastery }) => mastery)).toEqual([0, 0.4, 0.9, null]);
});

test.each([
  [[0.4, 0.9, null], 0.4],
  [[0.8, 0.9, null], null],
  [[0.8, 0.9], 0.8],
])('the suggested topic among %j has mastery %j', (masteries, expectedMastery) => {
  expect(findSuggestedTopic(buildTopics(masteries))?.mastery).toBe(expectedMastery);
});

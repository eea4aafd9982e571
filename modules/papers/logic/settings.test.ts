import { buildTopic } from '@/tests/factories/practice';

import { buildDefaultSettings } from './settings';

const topics = [
  buildTopic({ id: 'fractions', mastery: 0.9 }),
  buildTopic({ id: 'ratio', mastery: null }),
  buildTopic({ id: 'lines', mastery: 0.2 }),
];

test.each([{}, { topicIds: 'astrology', durationMin: '5000' }])(
  'parameters %j give 20 questions in 30 minutes on the practised topics',
  (params) => {
    expect(buildDefaultSettings(topics, params)).toEqual({
      topicIds: ['lines', 'fractions'],
      questionCount: 20,
      durationMin: 30,
    });
  },
);

test('valid parameters preselect the topics and duration', () => {
  expect(buildDefaultSettings(topics, { topicIds: 'ratio,lines', durationMin: '15' })).toEqual({
    topicIds: ['ratio', 'lines'],
    questionCount: 10,
    durationMin: 15,
  });
});

test('the default question count is at most 30', () => {
  expect(buildDefaultSettings(topics, { durationMin: '90' }).questionCount).toBe(30);
});

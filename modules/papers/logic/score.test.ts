import { buildPaper, buildSubmittedPaper } from '@/tests/factories/papers';
import { buildPracticeItem } from '@/tests/factories/practice';

import { computeStatistics, findWeakTopics, getResultLevel, markPaper } from './score';

test.each([
  [' ３ ', { answer: '３', correct: true }],
  ['4', { answer: '4', correct: false }],
  ['3 +', { answer: '3 +', correct: false }],
  ['  ', { answer: '', correct: false }],
])('answer %j to key 3 is marked %j', (answerText, expected) => {
  const { answers } = markPaper([buildPracticeItem({ answerKey: '3' })], [answerText]);

  expect(answers).toMatchObject([expected]);
});

test('blanks count towards the total of their topic', () => {
  const items = (['fractions', 'ratio', 'fractions'] as const).map((topicId) =>
    buildPracticeItem({ topicId, answerKey: '3' }),
  );

  expect(markPaper(items, ['3', '', '']).scoreByTopic).toEqual([
    { topicId: 'fractions', correct: 1, total: 2 },
    { topicId: 'ratio', correct: 0, total: 1 },
  ]);
});

test('weak topics are those below 75%, weakest first', () => {
  const weakTopics = findWeakTopics([
    { topicId: 'fractions', correct: 3, total: 4 },
    { topicId: 'ratio', correct: 2, total: 3 },
    { topicId: 'lines', correct: 0, total: 3 },
  ]);

  expect(weakTopics.map(({ topicId }) => topicId)).toEqual(['lines', 'ratio']);
});

test('statistics ignore papers without a result', () => {
  const papers = [
    buildSubmittedPaper(5),
    buildSubmittedPaper(10),
    buildPaper({ state: 'expired' }),
  ];

  expect(computeStatistics(papers)).toEqual({ paperCount: 2, averageScore: 0.75, bestScore: 1 });
});

test.each([
  [4, 'low'],
  [5, 'medium'],
  [8, 'high'],
  [10, 'perfect'],
])('a first paper with %d of 10 has level %s', (correctCount, expected) => {
  const paper = buildSubmittedPaper(correctCount);

  expect(getResultLevel(paper, [paper])).toBe(expected);
});

test.each([
  [5, 'best'],
  [6, 'medium'],
])('6 of 10 after an earlier %d of 10 has level %s', (earlierCorrectCount, expected) => {
  const earlierPaper = buildSubmittedPaper(earlierCorrectCount, '2027-03-01T12:00:00Z');
  const paper = buildSubmittedPaper(6, '2027-03-02T12:00:00Z');

  expect(getResultLevel(paper, [paper, earlierPaper])).toBe(expected);
});

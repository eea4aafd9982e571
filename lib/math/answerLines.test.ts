import { buildAnswerLines } from './answerLines';

test('short alternatives share a line', () => {
  expect(buildAnswerLines('$x = 3$ or $x = -1$')).toEqual(['{x = 3}\\;\\text{or}\\;{x = -1}']);
});

test('long alternatives take a line each', () => {
  expect(buildAnswerLines('$x = 123456.7$ or $x = -123456.7$')).toEqual([
    '{x = 123456.7}\\;\\text{or}\\;',
    '{x = -123456.7}',
  ]);
});

test('LaTeX special characters in the words are escaped', () => {
  expect(buildAnswerLines('\\$$12$')).toEqual(['\\text{\\$}{12}']);
});

test.each(['No solution', 'The block accelerates at $4.9$ metres per second squared.'])(
  'the sentence %j is not a formula',
  (text) => {
    expect(buildAnswerLines(text)).toBeNull();
  },
);

test('a long sum is left to wrap as text', () => {
  expect(buildAnswerLines('$8x^3 + 2x^2y - xy^2 + 21y^3 - 4x^2 + 5xy - 7y^2 + 4x$')).toBeNull();
});

import fc from 'fast-check';

import { defineMarkingTests } from '@/tests/markingCases';

import type { MarkableItem } from './answers/types';
import { markAnswer } from './marking';

describe('choices', () => {
  defineMarkingTests('choice', [
    [
      'Which is a square? A. 8  B. 12  C. 16  D. 20',
      'C',
      {
        correct: ['c', 'C)', '（Ｃ）', 'option C', '选C', 'C. 16', '16'],
        incorrect: ['A', '12'],
        invalid: ['', 'CD', 'C or D', 'C. 12', 'not C'],
      },
    ],
  ]);
});

describe('text', () => {
  defineMarkingTests('text', [
    [
      'What kind of triangle has a 90° angle?',
      'right-angled',
      {
        correct: ['Right angled', 'a right–angled triangle', 'It’s right-angled!'],
        incorrect: ['not right-angled', 'right-angled or acute', 'triangle'],
        invalid: [' . '],
      },
    ],
    [
      '120°的角是什么角？',
      '钝角',
      { correct: ['是钝角', '「钝角」', '答：钝 角'], incorrect: ['不是钝角', '钝角三角形'] },
    ],
    ['Is 17 prime?', 'yes', { correct: ['YES', '是'], incorrect: ['no', '不是'] }],
    ['Give the formula of water.', 'H2O', { correct: ['H₂O'], incorrect: ['HO2'] }],
    [
      'Simplify the ratio 10 : 15.',
      '2:3',
      { correct: ['２ ∶ ３'], incorrect: ['23', '4:6', '2.3'] },
    ],
  ]);
});

test.each<[Partial<MarkableItem>, string, string]>([
  [{ answerKey: '7/4', requiredForm: 'fraction' }, '1 3/4', 'correct'],
  [{ answerKey: '7/4', requiredForm: 'fraction' }, '14/8', 'incorrect'],
  [{ answerKey: '7/4', requiredForm: 'fraction' }, '1.75', 'incorrect'],
  [{ answerKey: '35', unit: '%' }, '35%', 'correct'],
  [{ answerKey: '35', unit: '公分' }, '35 cm', 'correct'],
  [{ answerKey: '35', unit: 'Ω' }, '35 V', 'incorrect'],
  [{ answerType: 'text', answerKey: 'mean', acceptedAnswers: ['average'] }, 'Average', 'correct'],
  [{ answerType: 'choice', answerKey: 'A', choices: ['$b$', '$a$'] }, 'B', 'incorrect'],
])('with the item fields %j, %j is %s', (fields, answer, expectedResult) => {
  const item: MarkableItem = { answerType: 'number', answerKey: '', prompt: '', ...fields };

  expect(markAnswer(item, answer)).toBe(expectedResult);
});

test('any sequence of maths keys gets the same result twice, without throwing', () => {
  const keys = [...'0129xye+-*/^()|.,:=<% ±√²', 'sin', 'log', '\\frac{', '}{', '}', ' or ', '999'];
  const answers = fc.string({ unit: fc.constantFrom(...keys), maxLength: 12 });
  const item = { answerType: 'expression', answerKey: 'x/2', prompt: 'Simplify 2x/4.' } as const;

  fc.assert(
    fc.property(answers, (answer) => {
      expect(markAnswer(item, answer)).toBe(markAnswer(item, answer));
    }),
    { numRuns: 2_000, seed: 1 },
  );
});

test.each([
  ['$(-\\infty, \\infty)$', 'all real numbers'],
  ['Prime (it does not factorise)', 'prime'],
  ['The slope is undefined', 'undefined'],
  ["$r'(t) = 2t$", '2t'],
  ['$\\sqrt[4]{x}$', 'sqrt[4](x)'],
])('the solver’s answer %s accepts %s', (answerKey, answer) => {
  expect(markAnswer({ answerType: 'expression', answerKey, prompt: '' }, answer)).toBe('correct');
});

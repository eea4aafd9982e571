import { formatAnswerPreview } from './answerPreview';

test.each([
  ['2x + 1/x - 3', '2x+\\frac{1}{x}-3'],
  ['(2x + 1)/(x - 3)', '\\frac{2x+1}{x-3}'],
  ['1¾', '1\\frac{3}{4}'],
  ['3√2', '3\\sqrt{2}'],
  ['12', undefined],
  ['x^', undefined],
])('the preview of %j is %j', (answer, expectedLatex) => {
  const item = { answerType: 'expression', answerKey: 'x', prompt: '' } as const;

  expect(formatAnswerPreview(item, answer)).toBe(expectedLatex);
});

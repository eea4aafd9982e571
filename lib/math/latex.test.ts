import { convertLatex } from './latex';

test.each([
  ['x^{2}-2x=3', 'x² − 2x = 3'],
  ['-3 \\times (-2)', '−3 × (−2)'],
  ['x \\le -1', 'x ≤ −1'],
  ['3^{x+1}', '3ˣ⁺¹'],
  ['\\mathrm{CO_2}', 'CO₂'],
  ['2\\sin 30^\\circ', '2 sin 30°'],
  ['\\log_{2}(x+1)', 'log₂(x + 1)'],
  ['|-3|-|x|', '|−3| − |x|'],
  ['x=3 \\quad\\text{or}\\quad -x=1', 'x = 3 or −x = 1'],
  ['2\\frac{1}{3}', '2 1/3'],
  ['\\frac{dy}{dx}', 'dy/dx'],
  ['50% + 1,000', '50% + 1,000'],
  ['\\begin{cases}x=1\\\\y=2\\end{cases}', '{x = 1; y = 2'],
])('%s reads as %s', (latex, expectedText) => {
  expect(convertLatex(latex).text).toBe(expectedText);
});

test.each([
  ['\\frac{x+1}{2}', '(x + 1)/2'],
  ['\\frac{1}{2x}', '1/(2x)'],
  ['\\frac{1}{2}x', '(1/2)x'],
  ['\\frac{1}{(x+1)(x-1)}', '1/((x + 1)(x − 1))'],
  ['\\frac{1}{2} \\div \\frac{3}{4}', '(1/2) ÷ (3/4)'],
  ['\\frac{\\frac{1}{2}}{3}', '(1/2)/3'],
  ['\\frac{2}{3}^{2}', '(2/3)²'],
  ['\\sqrt{2x}', '√(2x)'],
  ['\\sqrt{2}x', '(√2)x'],
  ['\\sqrt{x^2}', '√(x²)'],
  ['2\\sqrt[3]{5}', '2(³√5)'],
  ['{x^2}^3', '(x²)³'],
])('%s is bracketed as %s', (latex, expectedText) => {
  expect(convertLatex(latex).text).toBe(expectedText);
});

test('only variables are italic', () => {
  const { runs } = convertLatex('2x + \\sin y \\text{ cm}');

  expect(runs.filter(({ font }) => font === 'italic').map(({ text }) => text)).toEqual(['x', 'y']);
});

test('\\hl highlights its argument only', () => {
  const { runs } = convertLatex('2x \\hl{- 3} = 0');

  expect(runs.filter((run) => run.isHighlighted).map(({ text }) => text)).toEqual(['−', ' ', '3']);
});

test.each([
  ['\\frac{x+1}{2}', false],
  ['\\frac{\\frac{1}{2}}{3}', true],
  ['e^{x^2}', true],
  ['\\begin{cases}x=1\\\\y=2\\end{cases}', true],
])('isComplex of %s is %s', (latex, expected) => {
  expect(convertLatex(latex).isComplex).toBe(expected);
});

test.each([
  ['\\frac{x+1}{2} \\times \\unknown', '(x+1)/2 × unknown'],
  ['\\left(3 \\le x', '(3 ≤ x'],
])('malformed %s is shown without markup', (latex, expectedText) => {
  expect(convertLatex(latex)).toMatchObject({ text: expectedText, isValid: false });
});

test.each([
  '\\href{https://stepwell.test}{x}',
  '\\includegraphics{a.png}',
  '\\htmlStyle{color:red}{x}',
  '\\def\\a{\\a\\a}\\a',
  '{'.repeat(20_000),
])('unsafe formula %# is invalid', (latex) => {
  expect(convertLatex(latex).isValid).toBe(false);
});

test('a macro defined in one formula does not reach the next', () => {
  convertLatex('\\gdef\\pi{3}');

  expect(convertLatex('\\pi').text).toBe('π');
});

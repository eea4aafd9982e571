import { convertToPlainText } from './richText';

test.each([
  ['**Solve** $x^{2} = 4$.', 'Solve x² = 4.'],
  ['Simplify.\n$$\n2x\n- 3\n$$', 'Simplify. 2x − 3'],
  ['It costs \\$5 and $x$ pence.', 'It costs $5 and x pence.'],
  ['Pens cost $5 and $10.', 'Pens cost $5 and $10.'],
  ['$\\$5 + \\$2$', '$5 + $2'],
  ['2*3*4 (c)', '2*3*4 (c)'],
  ['$a_1 * b_1$ and $a_2 * b_2$', 'a₁ ∗ b₁ and a₂ ∗ b₂'],
  ['So \\(x^2\\) is $ 4 $.', 'So x² is 4.'],
  ['3 \\times \\frac{1}{2}', '3 × 1/2'],
  ['解方程式$x=1$。', '解方程式x = 1。'],
  ['One\r\n\r\nTwo', 'One Two'],
])('%j becomes %j', (text, expectedText) => {
  expect(convertToPlainText(text)).toBe(expectedText);
});

import { convertToPlainText } from '@/lib/math/richText';

import { applyTextEdit, convertToEditableText } from './editableText';

const FACE = '$x = 3$ or $x = \\frac{1}{2}$\n\n$$\\hl{2x^{2}} = 7x - 3$$';

test('a face is edited without LaTeX', () => {
  expect(convertToEditableText(FACE)).toBe('x = 3 or x = 1/2\n\n2x² = 7x − 3');
});

test.each([FACE, '1. **Add** $2$\n2. It costs \\$5'])(
  'the unedited face %j is unchanged',
  (face) => {
    expect(applyTextEdit(face, convertToEditableText(face))).toBe(face);
  },
);

test('an edited line keeps the LaTeX of its untouched formulas', () => {
  expect(applyTextEdit(FACE, 'Remember x = 1/2')).toBe('Remember \\(x = \\frac{1}{2}\\)');
});

test.each(['x = 35', 'x = 3.5', '2x = 3'])('%j is not mistaken for the formula x = 3', (text) => {
  expect(applyTextEdit(FACE, text)).not.toContain('\\(');
});

test.each(['$5 and 2$', 'a*b*c', '\\frac', '# x = 3.', 'x = 3x = 1/2'])(
  'typed %j is shown as typed',
  (text) => {
    expect(convertToPlainText(applyTextEdit(FACE, text))).toBe(text);
  },
);

test('a whole power from the maths keys is raised', () => {
  expect(convertToPlainText(applyTextEdit(FACE, 'y^2 + y^12.5'))).toBe('y² + y^12.5');
});

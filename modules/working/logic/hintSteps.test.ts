import type { Step } from '@/lib/api/generated';

import { listHintSteps } from './hintSteps';

function buildSteps(formulas: string[], visual: Step['visual'] = null): Step[] {
  const text = { title: 'Step', body: '', rationale: null, ruleKey: null };
  return formulas.map((formula, index) => ({ ...text, index, formula, visual }));
}

test.each([
  ['a highlighted answer', '$x = 3$', 'x = \\hl{3}'],
  ['the end of a chain', '$x = 3$', 'x = \\frac{6}{2} = 3'],
  ['the bound of an interval', '$(-9, \\infty)$', 'v > \\hl{-9}'],
  ['the exact form of a rounded answer', '$x = \\ln 8 \\approx 2.079$', 'x = \\ln 8'],
  ['one of two roots', '$x = 3$ or $x = -1$', 'x = 3 \\quad\\text{or}\\quad x + 1 = 0'],
])('hints stop before the step with %s', (_, finalAnswer, formula) => {
  const steps = buildSteps(['2x = 3 + x', formula, '6 = 6']);

  expect(listHintSteps({ steps, finalAnswer })).toHaveLength(1);
});

test('the last step is held back when no step quotes the answer', () => {
  const steps = buildSteps(['2x + 2 = 2x + 5', '2 = 5']);

  expect(listHintSteps({ steps, finalAnswer: 'No solution' })).toHaveLength(1);
});

test('hints have no diagram', () => {
  const steps = buildSteps(['2x = 6', 'x = 3'], { kind: 'graph', spec: {} });

  expect(listHintSteps({ steps, finalAnswer: '$x = 3$' })).toMatchObject([{ visual: null }]);
});

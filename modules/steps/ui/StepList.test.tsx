import { fireEvent, screen } from '@testing-library/react-native';

import type { Step } from '@/lib/api/generated';
import { renderScreen } from '@/tests/renderScreen';

import { StepList } from './StepList';

const step: Step = {
  index: 0,
  title: 'Divide',
  body: 'Divide by $2$.',
  formula: 'x = \\hl{1}',
  rationale: null,
  ruleKey: null,
  visual: null,
};

test('"Why?" reveals the rationale', async () => {
  await renderScreen(<StepList steps={[{ ...step, rationale: 'Both sides stay equal.' }]} />);
  expect(screen.queryByText('Both sides stay equal.')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Why?', expanded: false }));

  expect(screen.getByText('Both sides stay equal.')).toBeOnTheScreen();
});

test('"Ask about this step" passes the step index', async () => {
  const onAskAboutStep = jest.fn();
  await renderScreen(<StepList steps={[{ ...step, index: 2 }]} onAskAboutStep={onAskAboutStep} />);

  fireEvent.press(screen.getByRole('button', { name: 'Ask about this step' }));

  expect(onAskAboutStep).toHaveBeenCalledWith(2);
});

test('an invalid visual leaves its formula and the other diagrams in place', async () => {
  const table = { alt: 'Values', headers: ['x', 'Works?'], rows: [{ cells: ['1', 'Yes'] }] };
  const steps = [
    { ...step, visual: { kind: 'graph', spec: {} } },
    { ...step, index: 1, formula: null, visual: { kind: 'table', spec: table } },
  ];

  await renderScreen(<StepList steps={steps} />);

  expect(screen.getByText('Diagram unavailable')).toBeOnTheScreen();
  expect(screen.getByRole('math', { name: 'x = 1' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Values x 1, Works? Yes')).toBeOnTheScreen();
});

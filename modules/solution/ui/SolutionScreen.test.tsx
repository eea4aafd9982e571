import { fireEvent, screen } from '@testing-library/react-native';

import type { SolutionRead } from '@/lib/api/generated';
import { buildQuestionDetail, QUESTION_ID } from '@/tests/factories/questions';
import { mockEndpoint } from '@/tests/mockServer';
import { renderScreen } from '@/tests/renderScreen';

import { SolutionScreen } from './SolutionScreen';

function renderSolution(solution?: Partial<SolutionRead>) {
  mockEndpoint('get', '/questions/:id', buildQuestionDetail(solution));
  return renderScreen(<SolutionScreen questionId={QUESTION_ID} />);
}

test('a passed check shows "Checked" and what was checked', async () => {
  await renderSolution({ check: { description: 'It fits the equation:', formulas: ['7 = 7'] } });

  expect(await screen.findByText('Checked')).toBeOnTheScreen();
  expect(screen.getByText('It fits the equation:')).toBeOnTheScreen();
});

test('an answer without a check has no badge', async () => {
  await renderSolution({ check: null, uncertain: false });

  await screen.findByText('Final answer');

  expect(screen.queryByText(/Checked|Please verify/)).toBeNull();
});

test('"Ask about this step" opens the tutor on that step', async () => {
  const { getPathname } = await renderSolution();

  fireEvent.press(await screen.findByRole('button', { name: 'Ask about this step' }));

  expect(getPathname()).toBe(`/tutor/${QUESTION_ID}?stepIndex=0`);
});

test('a pending solution is polled until it is ready', async () => {
  await renderSolution({ status: 'pending' });
  await screen.findByText('Working out the steps…');

  mockEndpoint('get', '/questions/:id', buildQuestionDetail());

  expect(await screen.findByText('Final answer', {}, { timeout: 10_000 })).toBeOnTheScreen();
});

test('a timed-out solve says that no scan was used', async () => {
  await renderSolution({ status: 'failed', failureReason: 'timeout' });

  expect(await screen.findByText('That took too long')).toBeOnTheScreen();
  expect(screen.getByText('No scan was used')).toBeOnTheScreen();
});

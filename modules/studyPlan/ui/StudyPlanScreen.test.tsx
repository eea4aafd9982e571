import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startOfISOWeek } from 'date-fns';

import type { PlanTaskRead } from '@/lib/api/generated';
import { formatLocalDate } from '@/lib/i18n/dates';
import { buildHome, buildTask } from '@/tests/factories/study';
import { mockEndpoint } from '@/tests/mockServer';
import { renderScreen } from '@/tests/renderScreen';

import { StudyPlanScreen } from './StudyPlanScreen';

const practiceTask = buildTask({ day: 6 });
const paperTask = buildTask({ day: 6, order: 1, kind: 'paper', topic: null, estMin: 20 });

function mockPlan(tasks: PlanTaskRead[], weekStart = formatLocalDate(startOfISOWeek(new Date()))) {
  const settings = { topicIds: ['fractions' as const], dailyMinutes: 20 };
  mockEndpoint('get', '/home', buildHome({ plan: { settings, weekStart, tasks } }));
}

async function confirmRegeneration() {
  fireEvent.press(await screen.findByRole('button', { name: 'Regenerate' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Rebuild my week' }));
}

test('a screen reader moves a task without dragging', async () => {
  mockPlan([practiceTask, paperTask]);
  await renderScreen(<StudyPlanScreen />);

  fireEvent(await screen.findByRole('button', { name: 'Move “Fractions”' }), 'accessibilityAction');
  fireEvent.press(await screen.findByRole('button', { name: 'Move down' }));

  await waitFor(() => expect(screen.getAllByRole('checkbox')[1]).toHaveAccessibleName('Fractions'));
});

test('a paper task opens paper setup with the plan’s topics and its duration', async () => {
  mockPlan([paperTask]);
  const { getPathname } = await renderScreen(<StudyPlanScreen />);

  fireEvent.press(await screen.findByText('Timed paper'));

  await waitFor(() => expect(getPathname()).toBe('/papers/new?topicIds=fractions&durationMin=20'));
});

test('a confirmed regeneration shows the new tasks', async () => {
  mockPlan([practiceTask]);
  await renderScreen(<StudyPlanScreen />);
  await screen.findByText('Fractions');
  mockEndpoint('post', '/study-plan/regenerate', null, 204);
  mockPlan([paperTask]);

  await confirmRegeneration();

  expect(await screen.findByText('Timed paper')).toBeOnTheScreen();
});

test('regenerating without a connection says so', async () => {
  mockPlan([practiceTask]);
  await renderScreen(<StudyPlanScreen />);

  await confirmRegeneration();

  expect(await screen.findByText(/offline/i)).toBeOnTheScreen();
});

test('a stored plan of an ended week is not shown as this week’s', async () => {
  mockPlan([practiceTask], '2020-01-06');

  await renderScreen(<StudyPlanScreen />);

  expect(await screen.findByText('A new week has started')).toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildQuestionDetail, QUESTION_ID } from '@/tests/factories/questions';
import { buildTutorReply } from '@/tests/factories/tutor';
import { buildUsage } from '@/tests/factories/usage';
import { mockEndpoint } from '@/tests/mockServer';
import { renderScreen } from '@/tests/renderScreen';

import { TutorScreen } from './TutorScreen';
import type { UnansweredMessage } from '../data/thread';

async function renderTutor(usedCount = 0) {
  mockEndpoint('get', '/usage', buildUsage({ tutorMessages: usedCount }));
  mockEndpoint('get', `/questions/${QUESTION_ID}`, buildQuestionDetail());
  mockEndpoint('get', '/tutor', { replies: [], hasMore: false });
  const requests = mockEndpoint('post', '/tutor', null, 503);
  const { scope } = await renderScreen(<TutorScreen questionId={QUESTION_ID} stepIndex={0} />);
  return { requests, scope };
}

async function sendText(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Ask about step 1'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('a message over 1,000 characters is kept and not sent', async () => {
  const { requests } = await renderTutor();

  await sendText('x'.repeat(1001));

  expect(await screen.findByText(/over 1,000 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Ask about step 1').props.value).toHaveLength(1001);
  expect(requests).toEqual([]);
});

test('a reply whose response was lost replaces the failed message', async () => {
  const { requests, scope } = await renderTutor();
  await sendText('Why?');
  await screen.findByRole('button', { name: 'Retry' });
  const reply = buildTutorReply((await requests[0]!.json()) as UnansweredMessage);
  mockEndpoint('get', '/tutor', { replies: [reply], hasMore: false });

  act(() => void scope.queryClient.invalidateQueries());

  expect(await screen.findByText('It undoes the addition.')).toBeOnTheScreen();
  expect(screen.getAllByText('Why?')).toHaveLength(1);
});

test('advice on self-harm is reachable with no message left', async () => {
  await renderTutor(5);

  fireEvent.press(await screen.findByRole('button', { name: 'Feeling low or unsafe?' }));

  expect(screen.getByText(/trusted adult/)).toBeOnTheScreen();
});

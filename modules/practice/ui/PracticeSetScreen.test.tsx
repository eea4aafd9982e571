import { fireEvent, screen } from '@testing-library/react-native';

import { AccountStorage } from '@/lib/storage/AccountStorage';
import { buildAccount } from '@/tests/factories/account';
import { buildPracticeItem, buildTopic } from '@/tests/factories/practice';
import { renderScreen } from '@/tests/renderScreen';

import { PracticeSetScreen } from './PracticeSetScreen';
import type { PracticeSet } from '../logic/practiceSet';

const set: PracticeSet = {
  id: 'set',
  topic: buildTopic(),
  origin: 'bank',
  items: [buildPracticeItem({ answerKey: '3' })],
  answers: [],
  draft: '',
  locale: 'en',
};

async function submitAnswer(answer: string) {
  await new AccountStorage(buildAccount().id).writeValue('practice-sets/set', set);
  const { scope } = await renderScreen(<PracticeSetScreen setId="set" />);
  fireEvent.changeText(await screen.findByLabelText('Your answer'), answer);
  fireEvent.press(screen.getByRole('button', { name: 'Check answer' }));
  return scope.outbox.store;
}

test('an unreadable answer gets a message and is not recorded', async () => {
  const outboxStore = await submitAnswer('3 +');

  expect(await screen.findByText(/We can’t read that/)).toBeOnTheScreen();
  expect(outboxStore.getState().entries).toEqual([]);
});

test('the attempt is in the outbox by the time its mark is shown', async () => {
  const outboxStore = await submitAnswer('4');

  await screen.findByText('Not quite');

  expect(outboxStore.getState().entries).toMatchObject([
    { action: { kind: 'attempt.create', answer: '4', correct: false } },
  ]);
});

test('an unchecked answer is restored when the set is opened again', async () => {
  await submitAnswer('3 +');

  await screen.unmountAsync();
  await renderScreen(<PracticeSetScreen setId="set" />);

  expect(await screen.findByDisplayValue('3 +')).toBeOnTheScreen();
});

test('an item that is answered again after a crash is recorded once', async () => {
  await submitAnswer('4');
  await screen.findByText('Not quite');
  await screen.unmountAsync();

  // This restores the unanswered set, as if the app had stopped before saving it.
  const outboxStore = await submitAnswer('4');
  await screen.findByText('Not quite');

  expect(outboxStore.getState().entries).toHaveLength(1);
});

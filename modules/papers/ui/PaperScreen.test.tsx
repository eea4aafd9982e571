import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import * as textModule from '@/components/Text';
import { AccountStorage } from '@/lib/storage/AccountStorage';
import { StorageWriteError } from '@/lib/storage/errors';
import { buildAccount } from '@/tests/factories/account';
import { buildPaper } from '@/tests/factories/papers';
import { mockEndpoint } from '@/tests/mockServer';
import { renderScreen } from '@/tests/renderScreen';

import { PaperDeadlineWatcher } from './PaperDeadlineWatcher';
import { PaperScreen } from './PaperScreen';
import { PaperRun } from '../data/PaperRun';
import { createClock } from '../logic/deadline';

const paper = buildPaper();
const spies: jest.SpyInstance[] = [];

afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

async function storeRun() {
  const storage = new AccountStorage(buildAccount().id);
  await PaperRun.createInStorage(storage, paper, createClock(paper, new Date()));
}

async function renderPaper() {
  mockEndpoint('get', `/papers/${paper.id}`, paper);
  const { scope } = await renderScreen(
    <>
      <PaperDeadlineWatcher />
      <PaperScreen paperId={paper.id} />
    </>,
  );
  return { listActions: () => scope.outbox.store.getState().entries.map(({ action }) => action) };
}

async function renderRunner() {
  await storeRun();
  const view = await renderPaper();
  await screen.findByText('Question 1 of 10');
  return view;
}

async function advanceSeconds(seconds: number) {
  jest.setSystemTime(Date.now() + (seconds - 1) * 1000);
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function typeAnswer(answer: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText('Your answer'), answer));
}

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

function rejectStorageWrites() {
  const spy = jest
    .spyOn(AccountStorage.prototype, 'writeEntries')
    .mockRejectedValue(new StorageWriteError('SQLITE_FULL'));
  spies.push(spy);
  return spy;
}

test('a tick re-renders only the countdown', async () => {
  const textSpy = jest.spyOn(textModule, 'Text');
  spies.push(textSpy);
  await renderRunner();
  await advanceSeconds(10);
  textSpy.mockClear();

  await advanceSeconds(1);

  const renderedTexts = textSpy.mock.calls.map(([{ children }]) => children);
  expect(renderedTexts).toEqual([expect.stringMatching(/^14:\d\d$/)]);
});

test('screen readers are warned once at five minutes and once at one minute', async () => {
  await renderRunner();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  for (const seconds of [600, 5, 240, 5]) await advanceSeconds(seconds);

  expect(announce.mock.calls).toEqual([
    ['Less than 5 minutes left on your paper.'],
    ['Less than 1 minute left on your paper.'],
  ]);
});

test('the submit confirmation counts blanks', async () => {
  await renderRunner();
  await typeAnswer('3');

  await pressButton('Submit');

  expect(await screen.findByText(/^9 questions are still blank/)).toBeOnTheScreen();
});

test('an unreadable answer blocks Next only once', async () => {
  await renderRunner();
  await typeAnswer('3 +');

  await pressButton('Next question');
  expect(screen.getByText(/We can’t read that/)).toBeOnTheScreen();
  await pressButton('Next question');

  expect(screen.getByText('Question 2 of 10')).toBeOnTheScreen();
});

test('a failed save is shown until a retry succeeds', async () => {
  await renderRunner();
  const writeSpy = rejectStorageWrites();

  await typeAnswer('3');
  expect(screen.getByText('Your latest answers aren’t saved')).toBeOnTheScreen();
  writeSpy.mockRestore();
  await advanceSeconds(10);

  expect(screen.queryByText('Your latest answers aren’t saved')).toBeNull();
});

test('an unconfirmed answer is submitted at the deadline', async () => {
  const { listActions } = await renderRunner();
  await typeAnswer('3');

  await advanceSeconds(900);

  expect(listActions()).toMatchObject([
    { submittedAt: '2027-03-03T12:15:00.000Z', scoreByTopic: [{ correct: 1, total: 10 }] },
  ]);
});

test('a deadline that passes on another screen offers the results without navigating', async () => {
  await storeRun();
  const { getPathname } = await renderScreen(<PaperDeadlineWatcher />);

  await advanceSeconds(900);

  expect(await screen.findByText('Time’s up. Your paper was submitted.')).toBeOnTheScreen();
  expect(getPathname()).toBe('/');
});

test('an answer typed after the deadline is ignored', async () => {
  const { listActions } = await renderRunner();
  jest.setSystemTime(Date.now() + 901_000);

  await typeAnswer('3');
  await advanceSeconds(1);

  expect(listActions()).toMatchObject([{ scoreByTopic: [{ correct: 0 }] }]);
});

test('a submission that cannot be stored keeps the paper open', async () => {
  await renderRunner();
  await typeAnswer('3');
  const writeSpy = rejectStorageWrites();
  await pressButton('Submit');
  await pressButton('Submit paper');
  await advanceSeconds(1);
  writeSpy.mockRestore();

  await pressButton('Submit paper');

  expect(await screen.findByText('1 correct')).toBeOnTheScreen();
});

test('a stored run whose submission is already queued is not reopened', async () => {
  await renderRunner();
  await pressButton('Submit');
  await pressButton('Submit paper');
  await screen.findByText('Score by topic');
  await screen.unmountAsync();
  await storeRun();

  await renderPaper();
  await advanceSeconds(1);

  expect(await screen.findByText('Score by topic')).toBeOnTheScreen();
});

import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { addHours, addMinutes, differenceInSeconds } from 'date-fns';
import type { TFunction } from 'i18next';

import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { answerItems, fetchPapers, SETUP_PATH, startPaper, submitPaper } from './support/papers';
import { enterAnswer } from './support/practice';

async function setVisibility(page: Page, state: DocumentVisibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

/** Timers are paused while the time changes, as in a suspended app. */
async function suspendApp(page: Page, minutes: number) {
  await setVisibility(page, 'hidden');
  await page.clock.pauseAt(addMinutes(new Date(), 1));
  await page.clock.setSystemTime(addMinutes(new Date(), minutes));
  await setVisibility(page, 'visible');
  await page.clock.resume();
}

async function openRunner(page: Page, t: TFunction) {
  await page.goto(SETUP_PATH);
  return startPaper(page, t);
}

async function leavePaper(page: Page) {
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('heading', { name: 'The timer keeps running' })).toBeVisible();
  await page.getByRole('button', { name: 'Leave for now' }).click();
  await expect(page).toHaveURL('/');
}

test(
  'a 15-minute paper is submitted on return after 16 minutes in the background',
  { tag: '@acceptance' },
  async ({ page, signIn, t }) => {
    const student = await signIn();
    await page.clock.install();
    const paper = await openRunner(page, t);
    await answerItems(page, t, paper.items.slice(0, 2));

    await suspendApp(page, 16);

    await expect(page.getByText('0 wrong, 8 blank')).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Fractions' })).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Linear equations' })).toBeVisible();
    await expect.poll(() => fetchPapers(student)).toMatchObject([{ state: 'submitted' }]);
    const [stored] = await fetchPapers(student);
    expect(differenceInSeconds(stored!.submittedAt!, paper.startedAt)).toBe(900);
  },
);

test(
  'an eleventh paper is blocked for a Plus student',
  { tag: '@acceptance' },
  async ({ page, signIn }) => {
    const student = await signIn({ tier: 'plus', usage: { papers: 10 } });
    await page.goto('/papers');

    await page.getByRole('button', { name: 'Start a paper' }).click();

    await expect(page.getByRole('dialog')).toContainText('That’s all 10 papers for today');
    await expect(page.getByRole('button', { name: 'See plans' })).toBeHidden();
    expect(await fetchPapers(student)).toEqual([]);
  },
);

test('a paper finished offline shows its results and syncs on reconnection', async ({
  page,
  signIn,
  setOffline,
  t,
}) => {
  const student = await signIn();
  const { items } = await openRunner(page, t);
  await setOffline(true);
  await page.reload();

  await answerItems(page, t, items.slice(0, 3));
  await submitPaper(page, t);
  await expect(page.getByText('3 correct')).toBeVisible();
  await page.goto('/papers');
  await expect(page.getByRole('button', { name: '2 topics' })).toContainText('3/10');
  await setOffline(false);

  await expect.poll(() => fetchPapers(student)).toMatchObject([{ state: 'submitted' }]);
});

test('answers, including an unconfirmed one, and flags survive a restart', async ({
  page,
  signIn,
  t,
}) => {
  await signIn();
  const { items } = await openRunner(page, t);
  await page.getByRole('checkbox', { name: 'Flag' }).click();
  await answerItems(page, t, items.slice(0, 1));
  await enterAnswer(page, t, items[1]!);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Question 2 of 10' })).toBeVisible();
  await page.getByRole('button', { name: 'All questions' }).click();
  await page.getByRole('button', { name: 'Question 1, answered, flagged' }).click();
  await submitPaper(page, t);
  await expect(page.getByText('2 correct')).toBeVisible();
});

test('an overdue paper shows its results when the app reopens on Home', async ({
  page,
  signIn,
  t,
}) => {
  await signIn();
  const { items } = await openRunner(page, t);
  await enterAnswer(page, t, items[0]!);
  await page.goto('about:blank');

  await page.clock.install({ time: addHours(new Date(), 1) });
  await page.goto('/');

  await expect(page.getByText('Time ran out')).toBeVisible();
  await expect(page.getByText('1 correct')).toBeVisible();
});

test('a paper that was left is resumed from Home with its clock still running', async ({
  page,
  signIn,
  t,
}) => {
  await signIn();
  await page.clock.install();
  await openRunner(page, t);
  await leavePaper(page);

  await page.clock.fastForward('05:01');
  await page.getByRole('button', { name: 'Resume your paper' }).click();

  await expect(page.getByRole('heading', { name: 'Question 1 of 10' })).toBeVisible();
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^[89] min/);
});

test('a start whose response was lost is recovered without a second charge', async ({
  page,
  signIn,
}) => {
  const student = await signIn();
  await page.route(`${API_URL}/papers`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await page.goto(SETUP_PATH);
  await page.getByRole('button', { name: 'Start paper' }).click();
  await expect(page.getByText('The paper didn’t start')).toBeVisible();
  await page.reload();

  await page.getByRole('button', { name: 'Start paper' }).click();

  await expect(page.getByRole('heading', { name: 'Question 1 of 10' })).toBeVisible();
  expect((await student.api.getUsage()).papers.used).toBe(1);
});

test('a paper started on another phone can be answered on this one', async ({ page, signIn }) => {
  const { api } = await signIn();
  await api.startPaper({
    body: { id: randomUUID(), topicIds: ['fractions'], questionCount: 10, durationMin: 15 },
  });
  await page.goto('/papers');

  await page.getByRole('button', { name: 'Not submitted' }).click();
  await page.getByRole('button', { name: 'Answer on this phone' }).click();

  await expect(page.getByRole('heading', { name: 'Question 1 of 10' })).toBeVisible();
});

test('results start a practice set on a weak topic', async ({ page, signIn, t }) => {
  await signIn();
  await openRunner(page, t);
  await submitPaper(page, t);

  await page.getByRole('button', { name: 'Practise Fractions' }).click();
  await page.getByRole('button', { name: t('practice.source.start', { count: 5 }) }).click();

  await expect(page.getByRole('button', { name: 'Check answer' })).toBeVisible();
});

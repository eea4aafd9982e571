import type { Page } from '@playwright/test';

import { i18n } from '@/lib/i18n/i18n';

import { buildEmail, fetchSignInCode, requestCode, submitCode } from './support/account';
import { openTab, pressButton, pressFirstButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { answerItems, startPaper, submitPaper } from './support/papers';
import { startSet } from './support/practice';
import { solveQuestion } from './support/questions';
import { createCards, fetchCards } from './support/review';
import { gradeCards } from './support/study';

async function typeQuestion(page: Page, text: string) {
  await pressButton(page, 'Type');
  await page.getByRole('textbox', { name: 'Your question' }).fill(text);
}

async function signInFromWelcome(page: Page, email: string) {
  await pressButton(page, 'Get started');
  await pressButton(page, 'I understand');
  await requestCode(page, email);
  await submitCode(page, await fetchSignInCode(email));
}

test('a solution leads through the tutor and a card to a quest and a plan task', async ({
  page,
  signIn,
  t,
}) => {
  const { api } = await signIn();
  await api.saveStudyPlan({ body: { topicIds: ['fractions'], dailyMinutes: 20 } });
  await page.goto('/');

  await typeQuestion(page, 'Solve 3x + 5 = 20');
  await pressButton(page, 'Solve');
  await pressFirstButton(page, 'Ask about this step');
  await pressButton(page, 'Hint');
  await expect(page.getByText('4 messages left today')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Make review card');
  await pressButton(page, 'Back');
  await pressButton(page, 'Review 1 due');
  await gradeCards(page, t, 1);
  await pressButton(page, 'Back');

  await expect(page.getByText('2 of 4 done')).toBeVisible();
  await expect(page.getByText('1 of 5 used')).toBeVisible();
  await openTab(page, 'Plan');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
    /Review due cards/,
  );
});

test('a paper opened from a plan task ticks that task and completes its quest', async ({
  page,
  signIn,
  t,
}) => {
  const { api } = await signIn();
  // Long enough for a paper even on a Sunday.
  await api.saveStudyPlan({ body: { topicIds: ['fractions', 'decimals'], dailyMinutes: 60 } });
  await page.goto('/plan');

  await page.getByRole('button', { name: /^Timed paper/ }).click();
  const { items } = await startPaper(page, t);
  await answerItems(page, t, items.slice(0, 2));
  await submitPaper(page, t);
  await expect(page.getByText('2 correct')).toBeVisible();
  await pressButton(page, 'Close');

  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/Timed paper/);
  await openTab(page, 'Home');
  await expect(page.getByRole('button', { name: 'Sit a timed paper, 1 of 1' })).toBeVisible();
});

test('buying Plus at the scan quota allows the next question at once', async ({ page, signIn }) => {
  await signIn({ usage: { scans: 3 } });
  await page.goto('/');
  await pressButton(page, 'Type');
  await pressButton(page, 'See plans');
  await pressFirstButton(page, 'Buy yearly');
  await pressButton(page, 'Done');

  await typeQuestion(page, '2x + 5 = 7');
  await pressButton(page, 'Solve');

  await expect(page.getByText('Checked', { exact: true })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByText('4 of 100 used')).toBeVisible();
});

test('a second account on the same phone sees nothing of the first', async ({ page, signIn }) => {
  const student = await signIn();
  await solveQuestion(student, 'Solve 3x + 5 = 20');
  await createCards(student, 2);
  await page.goto('/');
  await expect(page.getByText('2 due')).toBeVisible();
  await typeQuestion(page, 'An unfinished question');
  await pressButton(page, 'Close');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');

  await signInFromWelcome(page, buildEmail());

  await expect(page.getByText('0 of 3 used')).toBeVisible();
  await expect(page.getByText('2 due')).toBeHidden();
  await openTab(page, 'History');
  await pressButton(page, 'Type instead');
  await expect(page.getByRole('textbox', { name: 'Your question' })).toBeEmpty();
});

test('an offline grade outlasts an ended session, and syncs after the next sign-in', async ({
  page,
  signIn,
  setOffline,
  t,
}) => {
  const student = await signIn();
  await createCards(student, 2);
  await page.goto('/review');
  await expect(page.getByText('1 of 2')).toBeVisible();
  await setOffline(true);
  await gradeCards(page, t, 1);
  await expect(page.getByText('2 of 2')).toBeVisible();
  expect(await fetchCards(student)).toMatchObject([{ repetitions: 0 }, { repetitions: 0 }]);
  await student.api.revokeSession();
  await setOffline(false);

  const syncResponse = page.waitForResponse(
    (response) => response.ok() && /card\.grade/.test(response.request().postData() ?? ''),
    { timeout: 0 },
  );
  await signInFromWelcome(page, student.account.email);

  await syncResponse;
  await expect(page.getByText('1 due')).toBeVisible();
});

test('a language change applies to the next solution and practice set', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('/practice?topicId=percentages');
  await pressButton(page, 'Start 5 questions');
  await pressButton(page, 'Close');
  await pressButton(page, 'Settings');
  await pressFirstButton(page, 'Language');
  await page.getByRole('radio', { name: 'Simplified Chinese' }).click();
  await pressButton(page, '返回');

  await pressFirstButton(page, '百分');
  const [item] = await startSet(page, i18n.getFixedT('zh-Hans'));
  expect(item?.prompt).toMatch(/\p{Script=Han}/u);
  await pressButton(page, '关闭');
  await openTab(page, '首页');
  await pressButton(page, '输入');
  await page.getByRole('textbox').fill('2x + 5 = 7');
  await pressButton(page, '解题');

  await expect(page.getByText('两边').first()).toBeVisible();
});

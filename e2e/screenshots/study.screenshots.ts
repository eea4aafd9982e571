import { addWeeks } from 'date-fns';

import { pressFirstButton } from '../support/controls';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { solveQuestion } from '../support/questions';
import { addSampleStudy, gradeCards, startDrag } from '../support/study';

test.use({ dismissesCelebrations: false });

test('Home after three weeks', async ({ page, signIn, setOffline, captureScreen, t }) => {
  await addSampleStudy(await signIn());
  await page.goto('/');
  await expect(page.getByText(t('quests.title'))).toBeVisible();
  await captureScreen('home-filled');
  await pressFirstButton(page, t('quests.streak.label', { count: 12 }));
  await captureScreen('home-streak');
  await pressFirstButton(page, t('quests.keepGoing'));

  await setOffline(true);
  await pressFirstButton(page, t('home.dueCount', { count: 4 }));
  await gradeCards(page, t, 4);
  await pressFirstButton(page, t('common.back'));
  await captureScreen('home-quest-complete');
  await pressFirstButton(page, t('quests.keepGoing'));
  await captureScreen('home-offline');
});

test('Home and plan of a new user', async ({ page, signIn, captureScreen, t }) => {
  const student = await signIn();
  await page.goto('/');
  await expect(page.getByText(t('quests.title'))).toBeVisible();
  await captureScreen('home-empty');
  for (const text of ['2x = 4', '2x = 6', '2x = 8']) await solveQuestion(student, text);
  await expect(page.getByText(t('quests.complete'))).toBeVisible();
  await captureScreen('home-streak-extended');
  await pressFirstButton(page, t('quests.keepGoing'));
  await pressFirstButton(page, t('home.scan'));
  await captureScreen('home-quota');

  await page.goto('/plan');
  await expect(page.getByText(t('studyPlan.settings.message'))).toBeVisible();
  await captureScreen('plan-empty');
  await pressFirstButton(page, t('studyPlan.settings.start'));
  await pressFirstButton(page, t('studyPlan.settings.create'));
  await captureScreen('plan-settings-invalid');
});

test('study plan', async ({ page, signIn, setOffline, captureScreen, t }) => {
  await addSampleStudy(await signIn());
  await page.goto('/plan');
  const handleName = new RegExp(t('studyPlan.move.title', { task: '.+' }));
  const handle = page.getByRole('button', { name: handleName }).nth(1);
  await expect(handle).toBeVisible();
  await captureScreen('plan-filled');
  // Upwards: a downward drag would auto-scroll while the smaller viewport is captured.
  await startDrag(handle, -62);
  await captureScreen('plan-dragging');
  await page.mouse.up();
  await handle.click();
  await captureScreen('plan-move');
  await pressFirstButton(page, t('components.dismiss'));
  await pressFirstButton(page, t('studyPlan.regenerate.action'));
  await captureScreen('plan-regenerate');
  await pressFirstButton(page, t('common.cancel'));
  await pressFirstButton(page, t('studyPlan.settings.summary', { count: 4, minutes: 30 }));
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen('plan-settings');

  await setOffline(true);
  await page.goto('/plan');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('plan-offline');
  await page.clock.setSystemTime(addWeeks(new Date(), 1));
  await page.reload();
  await expect(page.getByText(t('studyPlan.newWeek.message'))).toBeVisible();
  await captureScreen('plan-new-week-offline');
});

for (const [name, path] of Object.entries({ home: '/', plan: '/plan' })) {
  test(`${name} before its first download`, async ({ page, signIn, captureScreen, t }) => {
    await signIn();
    await page.route(`${API_URL}/home`, () => {});
    await page.goto(path);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(`${name}-loading`);
    await page.route(`${API_URL}/home`, (route) => route.fulfill({ status: 500, json: {} }));
    await page.reload();
    await expect(page.getByText(t('components.loadFailed'))).toBeVisible();
    await captureScreen(`${name}-error`);
  });
}

import { expect, test } from './support/fixtures';
import { createCards } from './support/review';
import { addSampleStudy, gradeCards } from './support/study';

test.use({ dismissesCelebrations: false });

test('a completed quest is celebrated once, after leaving the activity', async ({
  page,
  signIn,
  t,
}) => {
  await createCards(await signIn(), 1);
  await page.goto('/');
  const celebration = page.getByRole('heading', { name: '1-day streak!' });
  await page.getByRole('button', { name: 'Review 1 card, 0 of 1' }).click();

  await gradeCards(page, t, 1);
  await expect(page.getByText('Quest complete')).toBeVisible();
  await expect(celebration).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(celebration).toBeVisible();
  await page.getByRole('button', { name: 'Keep going' }).click();
  await expect(celebration).toBeHidden();
  await page.reload();

  await expect(page.getByRole('button', { name: '1-day streak' })).toBeVisible();
  await page.getByRole('tab', { name: 'Plan' }).click();
  await expect(celebration).toBeHidden();
});

test('Home opens offline, and counts offline work once after it syncs', async ({
  page,
  signIn,
  setOffline,
  t,
}) => {
  const student = await signIn();
  await addSampleStudy(student);
  await page.goto('/review');
  await gradeCards(page, t, 1);
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: '12-day streak' })).toBeVisible();

  await setOffline(true);
  await page.reload();
  await expect(page.getByText('1 of 3 used')).toBeVisible();
  await page.getByRole('button', { name: 'Review 3 due' }).click();
  await gradeCards(page, t, 1);
  await page.getByRole('button', { name: 'Close' }).click();
  const reviewQuest = page.getByRole('button', { name: 'Review 10 cards, 8 of 10' });
  await expect(reviewQuest).toBeVisible();

  await setOffline(false);
  await expect.poll(async () => (await student.api.getHome()).dueCardCount).toBe(2);
  await expect(reviewQuest).toBeVisible();
});

test('Home starts a new day at midnight while offline', async ({ page, signIn, setOffline }) => {
  await addSampleStudy(await signIn());
  await page.clock.install();
  await page.goto('/');
  await expect(page.getByText('2 of 4 done')).toBeVisible();
  await setOffline(true);

  await page.clock.fastForward('24:00:00');

  await expect(page.getByRole('button', { name: 'Practise 5 questions, 0 of 5' })).toBeVisible();
  await expect(page.getByText('3 scans left')).toBeVisible();
  await expect(page.getByRole('button', { name: '12-day streak' })).toBeVisible();
});

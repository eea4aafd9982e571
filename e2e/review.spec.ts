import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { createCards, fetchCards } from './support/review';

const MS_PER_DAY = 86_400_000;

async function gradeCard(page: Page, grade: string) {
  await page.getByRole('button', { name: 'Show answer' }).click();
  await page.getByRole('button', { name: grade }).click();
}

test(
  'grading a new card Good makes it due in 2.5 days',
  { tag: '@acceptance' },
  async ({ page, signIn }) => {
    const student = await signIn();
    await createCards(student, 1);
    await page.goto('/review');

    await gradeCard(page, 'Good 2.5 days');

    await expect(page.getByText('Next card due')).toBeVisible();
    await expect
      .poll(async () => {
        const [card] = await fetchCards(student);
        return (Date.parse(card!.dueAt) - Date.now()) / MS_PER_DAY;
      })
      .toBeCloseTo(2.5);
  },
);

test(
  'four due cards work offline, and their grades sync on reconnection',
  { tag: '@acceptance' },
  async ({ page, signIn, setOffline }) => {
    const student = await signIn();
    await createCards(student, 4);
    await page.goto('/review');
    await expect(page.getByText('1 of 4')).toBeVisible();
    await setOffline(true);
    await page.reload();

    for (const grade of ['Again', 'Hard', 'Good', 'Easy']) await gradeCard(page, grade);
    await expect(page.getByRole('heading', { name: 'No cards due' })).toBeVisible();
    await page.reload();
    await expect(page.getByRole('alert')).toContainText('4 changes are waiting to sync.');
    await setOffline(false);

    await expect
      .poll(async () => (await fetchCards(student)).map((card) => card.intervalDays).sort())
      .toEqual([1, 1.2, 2.5, 3.25]);
  },
);

test('an undone grade is replaced by the next one', async ({ page, signIn }) => {
  const student = await signIn();
  await createCards(student, 1);
  await page.goto('/review');
  await gradeCard(page, 'Again');

  await page.getByRole('button', { name: 'Undo grade' }).click();
  await page.getByRole('button', { name: 'Easy' }).click();

  await expect.poll(() => fetchCards(student)).toMatchObject([{ intervalDays: 3.25, lapses: 0 }]);
});

test('a card is edited from the list of all cards', async ({ page, signIn }) => {
  const student = await signIn();
  await createCards(student, 1);
  await page.goto('/cards');
  await page.getByRole('button', { name: 'Solve by factorising' }).click();

  await page.getByRole('textbox', { name: 'Front' }).fill('My own question');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'My own question' })).toBeVisible();
  await expect.poll(() => fetchCards(student)).toMatchObject([{ front: 'My own question' }]);
});

test('leaving an edited card asks before discarding the change', async ({ page, signIn }) => {
  await createCards(await signIn(), 1);
  await page.goto('/cards');
  await page.getByRole('button', { name: 'Solve by factorising' }).click();
  await page.getByRole('textbox', { name: 'Front' }).fill('Unsaved');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('button', { name: 'Solve by factorising' })).toBeVisible();
});

test('a card is deleted during a review', async ({ page, signIn }) => {
  const student = await signIn();
  await createCards(student, 1);
  await page.goto('/review');
  await page.getByRole('button', { name: 'Edit' }).click();

  await page.getByRole('button', { name: 'Delete card' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete card' }).click();

  await expect(page.getByRole('heading', { name: 'No cards due' })).toBeVisible();
  await expect.poll(() => fetchCards(student)).toEqual([]);
});

import { test } from './support/camera';
import { expect } from './support/fixtures';
import { enterAnswer, startSet } from './support/practice';
import { checkLines, openWorking } from './support/working';

test('the first wrong line is marked, with a hint before its correction', async ({
  page,
  signIn,
  t,
}) => {
  await signIn();
  await openWorking(page, t, 'Solve 3(x + 2) = 18');

  await checkLines(page, t, ['3x + 6 = 18', '3x = 18 + 6', 'x = 8']);

  await expect(page.getByLabel('Line 1 is right')).toBeVisible();
  await expect(page.getByLabel('Line 2 has a mistake')).toBeVisible();
  await expect(page.getByLabel('Line 3 was not checked')).toBeVisible();
  await expect(page.getByText('A sign was lost when a term moved.')).toBeVisible();
  await expect(page.getByText('Corrected line', { exact: true })).toBeHidden();
  await page.getByRole('button', { name: 'Show the corrected line' }).click();
  await expect(page.getByText('Corrected line', { exact: true })).toBeVisible();
});

test('the last scan covers a check, a photo of more working and the solution', async ({
  page,
  signIn,
  t,
  pickGalleryImage,
}) => {
  const student = await signIn({ usage: { scans: 2 } });
  await openWorking(page, t, 'Solve 2x + 5 = 17');
  await checkLines(page, t, ['2x = 17 - 5']);
  await expect(page.getByRole('heading', { name: 'Right so far, but not finished' })).toBeVisible();

  await page.getByRole('button', { name: 'Edit working' }).click();
  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await pickGalleryImage('2x = 12<br>x = 6');
  await page.getByRole('button', { name: t('scan.crop.confirm') }).click();
  await page.getByRole('button', { name: 'Check each line' }).click();
  await expect(page.getByRole('heading', { name: 'Every line is right' })).toBeVisible();
  await page.getByRole('button', { name: 'See solution' }).click();

  await expect(page.getByRole('heading', { name: 'Final answer' })).toBeVisible();
  expect((await student.api.getUsage()).scans).toMatchObject({ used: 3, limit: 3 });
});

test('a checked question is solved from Type after a restart for no second scan', async ({
  page,
  signIn,
  t,
}) => {
  const student = await signIn();
  await openWorking(page, t, 'Solve 2x + 5 = 17');
  await checkLines(page, t, ['x = 6']);
  await expect(page.getByLabel('Line 1 is right')).toBeVisible();

  await page.goto('/type');
  await page.getByRole('button', { name: 'Solve', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Final answer' })).toBeVisible();
  expect((await student.api.getUsage()).scans.used).toBe(1);
});

test('an unreadable line under a scanned question is free and not called wrong', async ({
  page,
  signIn,
  t,
  pickGalleryImage,
}) => {
  const student = await signIn();
  await page.goto('/scan');
  await pickGalleryImage('Solve 2x + 5 = 17');
  await page.getByRole('button', { name: t('scan.crop.confirm') }).click();
  await page.getByRole('button', { name: 'Check my working' }).click();

  await checkLines(page, t, ['2x = 12', 'x = (12']);

  await expect(page.getByRole('heading', { name: 'We can’t check line 2' })).toBeVisible();
  expect((await student.api.getUsage()).scans.used).toBe(0);
});

test('the working for a missed practice item is checked with no scans left', async ({
  page,
  signIn,
  t,
}) => {
  await signIn({ usage: { scans: 3 } });
  await page.goto('/practice?topicId=expanding');
  const items = await startSet(page, t);
  const missedIndex = items.findIndex((item) => item.mathText !== null);
  for (const [index, item] of items.slice(0, missedIndex + 1).entries()) {
    if (index > 0) await page.getByRole('button', { name: 'Next question' }).click();
    await enterAnswer(page, t, item, false);
    await page.getByRole('button', { name: 'Check answer' }).click();
  }

  await page.getByRole('button', { name: 'Check my working' }).click();
  await checkLines(page, t, ['= 987']);

  await expect(page.getByLabel('Line 1 has a mistake')).toBeVisible();
  await page.getByRole('button', { name: 'Back to practice' }).click();
  await expect(page.getByRole('heading', { name: 'Not quite' })).toBeVisible();
});

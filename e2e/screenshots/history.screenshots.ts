import { subDays } from 'date-fns';

import type { ListQuestionsResponse } from '@/lib/api/generated';

import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { solveQuestion } from '../support/questions';

const FEED_URL = `${API_URL}/questions?*`;

test('loading, error and empty', async ({ page, signIn, t, captureScreen }) => {
  await signIn();
  await page.route(FEED_URL, () => {});
  await page.goto('/history');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('history-loading');

  await page.route(FEED_URL, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByText(t('components.loadFailed'))).toBeVisible();
  await captureScreen('history-error');

  await page.unroute(FEED_URL);
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('history.empty.title'))).toBeVisible();
  await captureScreen('history-empty');
});

test('filled, searching and offline', async ({ page, signIn, t, setOffline, captureScreen }) => {
  const student = await signIn({ tier: 'plus' });
  const questionIds = [
    await solveQuestion(student, 'Solve by factorising.\nx^2 - 2x = 3'),
    await solveQuestion(student, 'Solve -1 <= 2x + 3 < 9'),
    await solveQuestion(student, 'Work out 3/4 + 1/6'),
    await solveQuestion(student, 'Solve for the speed at impact', 'physics'),
    await solveQuestion(student, 'What mass of carbon dioxide forms? [fail]', 'chemistry'),
    await solveQuestion(student, 'Solve 3^(x+1) = 81'),
  ];
  await page.route(FEED_URL, async (route) => {
    const json = (await (await route.fetch()).json()) as ListQuestionsResponse;
    for (const item of json.items) {
      item.createdAt = subDays(item.createdAt, questionIds.indexOf(item.id)).toISOString();
    }
    await route.fulfill({ json });
  });
  await page.goto('/history');
  await expect(page.getByText(t('history.earlier'))).toBeVisible();
  await captureScreen('history-filled');

  await page.getByRole('searchbox').fill('solve');
  await expect(page.getByText(t('history.search.resultCount', { count: 4 }))).toBeVisible();
  await captureScreen('history-search');

  await page.getByRole('searchbox').fill('volcano');
  await captureScreen('history-no-matches');

  await page.getByRole('button', { name: t('history.search.clear') }).click();
  await setOffline(true);
  await expect(page.getByText(t('history.offline'))).toBeVisible();
  await captureScreen('history-offline');
});

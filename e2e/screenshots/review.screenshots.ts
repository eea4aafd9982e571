import type { Route } from '@playwright/test';

import { pressFirstButton } from '../support/controls';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { createCards } from '../support/review';

test('review session', async ({ page, signIn, setOffline, captureScreen, t }) => {
  await createCards(await signIn(), 4);
  await page.goto('/review');

  await pressFirstButton(page, t('review.showAnswer'));
  await pressFirstButton(page, t('review.grades.again'));
  await captureScreen('review-front');
  await pressFirstButton(page, t('review.showAnswer'));
  await captureScreen('review-revealed');
  await pressFirstButton(page, t('review.allCards'));
  await captureScreen('review-cards');
  await page
    .getByRole('button', { name: t('review.dueNow') })
    .first()
    .click();
  await captureScreen('review-editor');
  await pressFirstButton(page, t('review.editor.delete.confirm'));
  await captureScreen('review-delete');

  await setOffline(true);
  await page.goto('/review');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('review-offline');
  for (const grade of ['again', 'good', 'easy'] as const) {
    await pressFirstButton(page, t('review.showAnswer'));
    await pressFirstButton(page, t(`review.grades.${grade}`));
  }
  await setOffline(false);
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen('review-finished');
});

test('review without cards', async ({ page, signIn, captureScreen, t }) => {
  await signIn();
  const routePromise = new Promise<Route>(
    (resolve) => void page.route(`${API_URL}/cards?*`, resolve),
  );
  await page.goto('/review');
  const route = await routePromise;
  await captureScreen('review-loading');
  await route.fulfill({ status: 503, json: {} });
  await captureScreen('review-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('review.howToMakeCards'))).toBeVisible();
  await captureScreen('review-empty');
});

import type { ScanRead } from '@/lib/api/generated';

import { test } from '../support/camera';
import { pressButton } from '../support/controls';
import { API_URL } from '../support/environment';
import { expect } from '../support/fixtures';

const WORKSHEET = `
  <p>5. Expand and simplify.<br>&emsp;(x + 4)(x − 2)</p><br>
  <p>6. Solve by factorising.<br>&emsp;x<sup>2</sup> − 2x = 3</p><br>
  <p>7. Factorise fully.<br>&emsp;2x<sup>2</sup> − 18</p>`;

test('camera, crop and text check', async ({ page, signIn, t, setCameraImage, captureScreen }) => {
  await signIn({ usage: { scans: 1 } });
  await setCameraImage(`<div style="font-size: 44px">${WORKSHEET}</div>`);
  await page.goto('/scan');
  await expect(page.getByRole('button', { name: t('scan.camera.shutter') })).toBeEnabled();
  // The browser mirrors a camera that does not say which way it faces.
  await page.addStyleTag({ content: 'video { transform: none !important }' });
  await captureScreen('scan-camera');

  await pressButton(page, t('scan.camera.shutter'));
  await expect(page.getByRole('heading', { name: t('scan.crop.title') })).toBeVisible();
  await captureScreen('scan-crop');

  await page.route(
    `${API_URL}/scans`,
    async (route) => {
      await captureScreen('scan-uploading');
      await route.abort();
    },
    { times: 1 },
  );
  await pressButton(page, t('scan.crop.confirm'));
  await expect(page.getByText(t('scan.crop.failed'))).toBeVisible();
  await captureScreen('scan-upload-error');

  await pressButton(page, t('common.retry'));
  await expect(page.getByRole('math')).toBeVisible();
  await captureScreen('scan-text-check');

  await pressButton(page, t('scan.recrop'));
  await pressButton(page, t('scan.crop.wholePhoto'));
  await page.route(`${API_URL}/scans`, async (route) => {
    const texts = ['5. Expand and simplify.\n(x+4)(x-2)', '6. Solve by factorising.\nx^2-2x=8'];
    const questions = texts.map((ocrText, index) => ({
      ocrText,
      ocrConfidence: index === 0 ? 0.9 : 0.4,
      lowConfidenceSpans: index === 0 ? [] : [{ start: 32, end: 33 }],
    }));
    const json: ScanRead = { ...questions[1]!, id: crypto.randomUUID(), questions };
    await route.fulfill({ json });
  });
  await pressButton(page, t('scan.crop.confirm'));
  await expect(page.getByText(t('scan.picker.message'))).toBeVisible();
  await captureScreen('scan-picker');

  await page.getByRole('button', { name: /factorising/ }).click();
  await expect(page.getByRole('math')).toBeVisible();
  await captureScreen('scan-low-confidence');
});

test('denied, blank and offline', async ({
  page,
  signIn,
  t,
  pickGalleryImage,
  setOffline,
  captureScreen,
}) => {
  await signIn();
  await page.goto('/scan');
  await expect(page.getByText(t('scan.denied.title'))).toBeVisible();
  await captureScreen('scan-denied');

  await pickGalleryImage('');
  await page.getByRole('button', { name: t('scan.crop.confirm') }).click();
  await expect(page.getByText(t('scan.noText.title'))).toBeVisible();
  await captureScreen('scan-blank');

  await setOffline(true);
  await page.getByRole('button', { name: t('scan.retake') }).click();
  await expect(page.getByText(t('offline.message'))).toBeVisible();
  await captureScreen('scan-offline');
});

test('stored photo', async ({ page, signIn, t, pickGalleryImage, captureScreen }) => {
  await signIn();
  await page.goto('/scan');
  await expect(page.getByText(t('scan.denied.title'))).toBeVisible();
  await pickGalleryImage('2x + 3 = 7');
  for (const key of ['scan.crop.confirm', 'ask.solve', 'solution.menu'] as const) {
    await page.getByRole('button', { name: t(key), exact: true }).click();
  }
  await page.getByText(t('solution.photo.action')).click();
  await expect(page.getByRole('img', { name: t('solution.photo.title') })).toBeVisible();
  await captureScreen('solution-photo');
});

test('quota', async ({ page, signIn, t, captureScreen }) => {
  await signIn({ usage: { scans: 3 } });
  await page.goto('/');
  await page.getByRole('button', { name: t('components.tabs.scan'), exact: true }).click();
  await expect(page.getByRole('button', { name: t('usage.seePlans') })).toBeVisible();
  await captureScreen('scan-quota');
});

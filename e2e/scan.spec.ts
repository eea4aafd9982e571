import type { Page } from '@playwright/test';

import { test } from './support/camera';
import { API_URL } from './support/environment';
import { expect } from './support/fixtures';

async function takePhoto(page: Page) {
  // In a browser, expo-camera reports that it is ready before the first frame arrives.
  await page.locator('video').evaluate(async (video: HTMLVideoElement) => {
    await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
  });
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByRole('heading', { name: 'Crop' })).toBeVisible();
}

async function dragCorner(page: Page, name: string, deltaX: number, deltaY: number) {
  const handle = page.getByRole('button', { name });
  await handle.hover();
  const { x, y, width, height } = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 5 });
  await page.mouse.up();
}

test(
  'with 3 scans used, Scan shows the quota and a link to Plans, and uploads nothing',
  { tag: '@acceptance' },
  async ({ page, signIn }) => {
    await signIn({ usage: { scans: 3 } });
    const requestedUrls: string[] = [];
    page.on('request', (request) => requestedUrls.push(request.url()));
    await page.goto('/');

    await page.getByRole('button', { name: 'Scan', exact: true }).click();

    await expect(page.getByText('That’s all 3 scans for today')).toBeVisible();
    await page.getByRole('button', { name: 'See plans' }).click();
    await expect(page).toHaveURL('/plans');
    expect(requestedUrls).not.toContain(`${API_URL}/scans`);
  },
);

test(
  'a photographed, cropped and corrected question is solved for one scan',
  { tag: '@acceptance' },
  async ({ page, signIn, setCameraImage }) => {
    await signIn();
    await setCameraImage('2x + 3 = 7');
    await page.goto('/');
    await page.getByRole('button', { name: 'Scan', exact: true }).click();
    await takePhoto(page);
    await dragCorner(page, 'Bottom right corner', -20, 10);
    await page.getByRole('button', { name: 'Confirm' }).click();

    const textBox = page.getByRole('textbox', { name: 'Recognised text' });
    await expect(textBox).toHaveValue(/^2x ?\+ ?3 ?= ?7$/);
    await textBox.fill('2x+5=7');
    await page.getByRole('button', { name: 'Solve' }).click();

    await expect(page.getByText('Checked', { exact: true })).toBeVisible();
    await expect(page.getByRole('math', { name: '2x + 5 = 7', exact: true }).first()).toBeVisible();
    await expect(page.getByRole('button', { name: 'Ask about this step' }).nth(1)).toBeVisible();
    await expect(page.getByRole('math', { name: 'x = 1', exact: true }).last()).toBeVisible();

    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await expect(page.getByText('1 of 3 used')).toBeVisible();
  },
);

test('the crop frame stops at a tenth of the photo', async ({ page, signIn, setCameraImage }) => {
  await signIn();
  await setCameraImage('2x + 3 = 7');
  await page.goto('/scan');
  await takePhoto(page);

  await dragCorner(page, 'Bottom right corner', -250, -200);

  const photo = (await page.getByRole('img', { name: 'Your photo' }).boundingBox())!;
  const start = (await page.getByRole('button', { name: 'Top left corner' }).boundingBox())!;
  await expect
    .poll(async () => {
      const end = (await page.getByRole('button', { name: 'Bottom right corner' }).boundingBox())!;
      return ((end.x - start.x) * (end.y - start.y)) / (photo.width * photo.height);
    })
    .toBeCloseTo(0.1);
});

test('a failed upload keeps the crop for Retry', async ({
  page,
  signIn,
  setCameraImage,
  setOffline,
}) => {
  await signIn();
  await setCameraImage('12 + 35 = 47');
  await page.goto('/scan');
  await takePhoto(page);
  await setOffline(true);
  await page.getByRole('button', { name: 'Confirm' }).click();
  await expect(page.getByRole('alert')).toContainText('Your crop is kept');

  await setOffline(false);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('textbox')).toHaveValue(/^12 ?\+ ?35 ?= ?47$/);
});

test('a sideways gallery picture is read after it is rotated', async ({
  page,
  signIn,
  pickGalleryImage,
}) => {
  await signIn();
  await page.goto('/scan');
  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await pickGalleryImage('<div style="rotate: -90deg">12 + 35 = 47</div>');

  await page.getByRole('button', { name: 'Rotate' }).click();
  await page.getByRole('button', { name: 'Confirm' }).click();

  await expect(page.getByRole('textbox')).toHaveValue(/^12 ?\+ ?35 ?= ?47$/);
});

test('a photo of several questions offers each of them in turn', async ({
  page,
  signIn,
  setCameraImage,
}) => {
  await signIn();
  await setCameraImage('1. Work out 12 + 35<br>2. Work out 48 + 27');
  await page.goto('/scan');
  await takePhoto(page);
  await page.getByRole('button', { name: 'Confirm' }).click();

  await page.getByRole('button', { name: /48/ }).click();
  await page.getByRole('button', { name: 'Solve' }).click();
  await expect(page.getByRole('math', { name: '75', exact: true }).last()).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: /35/ }).click();

  await expect(page.getByRole('textbox')).toHaveValue(/12 ?\+ ?35$/);
});

test('a blank photo offers Retake and Type', async ({ page, signIn, setCameraImage }) => {
  await signIn();
  await setCameraImage('');
  await page.goto('/scan');
  await takePhoto(page);
  await page.getByRole('button', { name: 'Confirm' }).click();

  await expect(page.getByRole('heading', { name: 'No text found' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retake' })).toBeVisible();
  await page.getByRole('button', { name: 'Type it instead' }).click();
  await expect(page).toHaveURL('/type');
});

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Browser } from '@playwright/test';

import { test as base } from './fixtures';

const PHOTO_SIZE = { width: 960, height: 1280 };
const PAGE_STYLE = `margin: 0; height: 100vh; display: grid; place-content: center;
  background: #f6f1e4; color: #222; font: 52px/1.7 serif`;

interface CameraFixtures {
  /** Grants camera access, and points the camera at a page with `html` at its centre. */
  setCameraImage: (html: string) => Promise<void>;
  /** Picks a picture of `html` from the gallery. */
  pickGalleryImage: (html: string) => Promise<void>;
}

async function renderPhoto(browser: Browser, html: string, path?: string): Promise<Buffer> {
  const page = await browser.newPage({ viewport: PHOTO_SIZE });
  await page.setContent(`<body style="${PAGE_STYLE}"><div>${html}</div></body>`);
  const photo = await page.screenshot({ type: 'jpeg', path });
  await page.close();
  return photo;
}

/** `test` in a browser whose camera plays a one-frame Motion JPEG file. */
export const test = base.extend<CameraFixtures, { videoPath: string }>({
  videoPath: [
    async ({ browserName }, provide) => {
      const directory = await mkdtemp(join(tmpdir(), `${browserName}-camera-`));
      await provide(join(directory, 'camera.mjpeg'));
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: ({ launchOptions, videoPath }, provide) =>
    provide({
      ...launchOptions,
      args: [
        '--deny-permission-prompts',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${videoPath}`,
      ],
    }),

  setCameraImage: ({ browser, context, videoPath }, provide) =>
    provide(async (html) => {
      await renderPhoto(browser, html, videoPath);
      await context.grantPermissions(['camera']);
    }),

  pickGalleryImage: ({ browser, page, t }, provide) =>
    provide(async (html) => {
      const buffer = await renderPhoto(browser, html);
      const fileChooser = page.waitForEvent('filechooser');
      await page.getByRole('button', { name: t('scan.camera.gallery') }).click();
      await (await fileChooser).setFiles({ name: 'page.jpg', mimeType: 'image/jpeg', buffer });
    }),
});

import { expect, type Locator, type Page } from '@playwright/test';

import type { Locale } from '@/lib/api/generated';
import { PALETTES } from '@/lib/theme/tokens';
import { en } from '@/locales/en';

import { readScreenText } from './screenText';

/** Each variant differs from the one before in one way, and the last is the tests' default. */
const VARIANTS = [
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'dark', width: 320, height: 568 },
  { colorScheme: 'light', width: 320, height: 568 },
  { colorScheme: 'light', width: 390, height: 844 },
] as const;
/** Formulas are measured again in their own documents after a theme or size change. */
const REPAINT_DELAY_MS = 300;
const THEME_TIMEOUT_MS = 3000;
/** A LaTeX command, an unfilled placeholder or an untranslated key. */
const UNRENDERED_TEXT_PATTERN = new RegExp(
  String.raw`\\[a-z]{2,}|\{\{|\b(?:${Object.keys(en).join('|')})\.[a-z]+`,
  'g',
);

function formatRgb(hexColor: string): string {
  return `rgb(${Buffer.from(hexColor.slice(1), 'hex').join(', ')})`;
}

/** Chromium drops the change event if a render reads the media query first, so this repeats it. */
async function applyColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  const expectedColor = formatRgb(PALETTES[colorScheme].background);
  const body = page.locator('body');
  if ((await body.evaluate(({ style }) => style.backgroundColor)) === expectedColor) return;

  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await expect(body).toHaveCSS('background-color', expectedColor, { timeout: THEME_TIMEOUT_MS });
  }).toPass({ timeout: 10 * THEME_TIMEOUT_MS });
}

export async function saveScreenshots(
  page: Page,
  locale: Locale,
  name: string,
  target?: Locator,
): Promise<void> {
  await target?.waitFor();
  await page.waitForTimeout(REPAINT_DELAY_MS);
  for (const { colorScheme, ...viewport } of VARIANTS) {
    await page.setViewportSize(viewport);
    await applyColorScheme(page, colorScheme);
    await page.waitForTimeout(REPAINT_DELAY_MS);
    await target?.evaluate((element) => {
      element.style.scrollMargin = '12px';
      element.scrollIntoView({ block: 'end' });
    });
    await page.screenshot({
      path: `screenshots/${locale}-${colorScheme}-${viewport.width}/${name}.png`,
    });
  }
  const unrenderedText = (await readScreenText(page)).match(UNRENDERED_TEXT_PATTERN);
  expect.soft(unrenderedText, `unrendered text in ${name}`).toBeNull();
}

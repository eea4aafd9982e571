import { test as base, expect, type Locator, type WebSocketRoute } from '@playwright/test';
import type { TFunction } from 'i18next';

import { API_URL_KEY } from '@/dev/browser/storageKeys';
import type { Locale } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n/i18n';

import { API_URL } from './environment';
import { saveScreenshots } from './screenshots';
import { createStudent, storeSession, type Student, type StudentOptions } from './student';

export interface AppOptions {
  appLocale: Locale;
  /** Closes the sheet that opens over the tabs whenever a quest has been completed. */
  dismissesCelebrations: boolean;
}

interface AppFixtures {
  /** The app's strings in `appLocale`. */
  t: TFunction;
  /** Creates a student whose session the next `page.goto` opens with. */
  signIn: (options?: StudentOptions) => Promise<Student>;
  /** Makes the API unreachable. The bundle still loads, so `page.reload` is an offline cold start. */
  setOffline: (isOffline: boolean) => Promise<void>;
  /** Saves the screen in both themes and both sizes, scrolled down as far as `target`. */
  captureScreen: (name: string, target?: Locator) => Promise<void>;
}

export const test = base.extend<AppOptions & AppFixtures>({
  appLocale: ['en', { option: true }],
  dismissesCelebrations: [true, { option: true }],

  locale: ({ appLocale }, provide) => provide(appLocale),

  context: async ({ context }, provide) => {
    await context.addInitScript(
      ([key, url]) => {
        if (location.protocol !== 'about:') localStorage.setItem(key, url);
      },
      [API_URL_KEY, API_URL] as const,
    );
    // A running preview's Fast Refresh must not reload the page during a test.
    await context.routeWebSocket(/\/(hot|message)\b/, () => {});
    const uncaughtErrors: Error[] = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));

    await provide(context);

    expect(uncaughtErrors, 'uncaught page errors').toEqual([]);
  },

  page: async ({ page, dismissesCelebrations, t }, provide) => {
    const closeButton = page.getByRole('button', { name: t('quests.keepGoing'), exact: true });
    if (dismissesCelebrations) await page.addLocatorHandler(closeButton, () => closeButton.click());
    await provide(page);
  },

  t: ({ appLocale }, provide) => provide(i18n.getFixedT(appLocale)),

  signIn: ({ page, appLocale }, provide) =>
    provide(async (options) => {
      const student = await createStudent({ locale: appLocale, ...options });
      await storeSession(page, student);
      return student;
    }),

  setOffline: async ({ context }, provide) => {
    let isOffline = false;
    const sockets: WebSocketRoute[] = [];
    await context.route(`${API_URL}/**`, (route) => (isOffline ? route.abort() : route.fallback()));
    await context.routeWebSocket(/\/live$/, (socket) => {
      if (isOffline) return socket.close();
      sockets.push(socket.connectToServer());
    });
    await provide(async (nextIsOffline) => {
      isOffline = nextIsOffline;
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
      // A phone reports a lost or regained network, which makes NetInfo check the server again.
      for (const page of context.pages()) {
        await page.evaluate('navigator.connection.dispatchEvent(new Event("change"))');
      }
    });
  },

  captureScreen: ({ page, appLocale }, provide) =>
    provide((name, target) => saveScreenshots(page, appLocale, name, target)),
});

export { expect };

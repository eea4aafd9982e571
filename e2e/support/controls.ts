import type { Locator, Page } from '@playwright/test';

/** Presses the button whose whole accessible name is `name`. */
export function pressButton(scope: Page | Locator, name: string): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** Presses the first button whose accessible name contains `text`, such as a row with a subtitle. */
export function pressFirstButton(page: Page, text: string): Promise<void> {
  return page.getByRole('button', { name: text }).first().click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

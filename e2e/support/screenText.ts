import type { Page } from '@playwright/test';

/** Returns the text that the page shows or gives to a screen reader. */
export function readScreenText(page: Page): Promise<string> {
  return page.evaluate(() => {
    const labels = [...document.querySelectorAll('[aria-label], [placeholder]')]
      .filter((element) => element.checkVisibility())
      .flatMap((element) => [element.ariaLabel, element.getAttribute('placeholder')]);
    return [document.body.innerText, ...labels].join('\n');
  });
}

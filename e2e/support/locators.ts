import type { Locator, Page } from '@playwright/test';

/** A string must equal the button's whole name. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** For a row, whose name joins all of its texts. */
export function getButtonContaining(scope: Page | Locator, text: string): Locator {
  return scope.getByRole('button', { name: text });
}

/** Skips the other tabs and the screens lower in the stack, which stay in the DOM. */
export function getVisibleText(page: Page, text: string): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

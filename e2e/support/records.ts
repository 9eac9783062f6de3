import type { Locator, Page } from '@playwright/test';
import { expect } from './test.ts';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
export const textbox = (within: Page | Locator, name: string) => within.getByRole('textbox', { name, exact: true });
/** A tile or a row, whose name goes on with its details. */
export const entry = (page: Page, title: string) => button(page, new RegExp(`^${title}(,|$)`));

/** From Home, through each tile or row in turn. */
export async function open(page: Page, ...titles: string[]) {
  for (const title of titles) {
    await entry(page, title).click();
    await expect(page.getByRole('heading', { name: title, level: 1, exact: true })).toBeVisible();
  }
}

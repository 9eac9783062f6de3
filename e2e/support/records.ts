import type { Locator, Page } from '@playwright/test';
import { expect } from './test.ts';

const withDetails = (name: string) => new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(, |$)`);

/** The name of a tile, a row or a choice goes on with its details, which may be left out here. */
export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name: typeof name === 'string' ? withDetails(name) : name });
export const textbox = (within: Page | Locator, name: string) => within.getByRole('textbox', { name, exact: true });

/** From Home, through each tile or row in turn. */
export async function open(page: Page, ...titles: string[]) {
  for (const title of titles) {
    await button(page, title).click();
    await expect(page.getByRole('heading', { name: title, level: 1, exact: true })).toBeVisible();
  }
}

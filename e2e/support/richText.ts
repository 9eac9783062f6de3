import type { Locator, Page } from '@playwright/test';

export const textFrame = (page: Page, label = 'Body') => page.frameLocator(`iframe[title="${label}"]`);
export const textBox = (page: Page, label = 'Body') => textFrame(page, label).getByRole('textbox', { name: label });

/** Pastes as another program would have filled the clipboard. */
export function paste(box: Locator, clipboard: Record<string, string>) {
  return box.evaluate((element, types) => {
    const clipboardData = new DataTransfer();
    for (const [type, data] of Object.entries(types)) clipboardData.setData(type, data);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }));
  }, clipboard);
}

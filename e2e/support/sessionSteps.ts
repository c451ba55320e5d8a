import { expect, type Locator, type Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';

/** Matches an accessible name that contains `text`. */
export function matchSubstring(text: string): RegExp {
  return new RegExp(text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s'));
}

/** Opens the newest session whose card contains `text`. */
export async function openSessionCard(app: AppDriver, text: string) {
  await app.openTab('sessions');
  await app.getButton(matchSubstring(text)).first().click();
}

async function pressAndMove(page: Page, element: Locator, offsetX: number, offsetY: number) {
  await element.hover();
  const { x, y, width, height } = (await element.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 12 });
}

export async function dragBy(page: Page, element: Locator, offsetX: number, offsetY: number) {
  await pressAndMove(page, element, offsetX, offsetY);
  await page.mouse.up();
}

/** Holds the row until `button` shows, as a finger does. */
export async function swipeToReveal(page: Page, row: Locator, button: Locator) {
  await pressAndMove(page, row, -120, 0);
  await expect(button).toBeAttached();
  await page.mouse.up();
}

export async function scrollToTop(element: Locator) {
  await expect(element).toBeAttached();
  await element.evaluate((node) => node.scrollIntoView({ block: 'start' }));
}

/** Empties the browser's stand-in for the phone's file storage. */
export async function deleteStoredFiles(page: Page) {
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        const request = indexedDB.open('kerbline-files');
        request.onsuccess = () => {
          const transaction = request.result.transaction('files', 'readwrite');
          transaction.objectStore('files').clear();
          transaction.oncomplete = resolve;
        };
      }),
  );
}

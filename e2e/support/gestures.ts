import { expect, type Locator, type Page } from '@playwright/test';

export async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function pressAndMove(page: Page, element: Locator, offsetX: number, offsetY: number) {
  await element.hover();
  const { x, y } = await getCenter(element);
  await page.mouse.down();
  await page.mouse.move(x + offsetX, y + offsetY, { steps: 12 });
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

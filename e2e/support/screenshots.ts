import { join } from 'node:path';

import type { Page } from '@playwright/test';

export interface ScreenshotSettings {
  directory: string;
  colorSchemes: ('light' | 'dark')[];
  fontScale: number;
}

export async function captureScreenshots(page: Page, name: string, settings: ScreenshotSettings) {
  for (const colorScheme of settings.colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(waitForPaint);
    if (settings.fontScale !== 1) await page.evaluate(scaleText, settings.fontScale);
    await page.screenshot({ path: join(settings.directory, `${name}-${colorScheme}.png`) });
  }
  await page.emulateMedia({ colorScheme: 'light' });
}

export async function waitForPaint() {
  await document.fonts.ready;
  for (let frameIndex = 0; frameIndex < 3; frameIndex++) await new Promise(requestAnimationFrame);
}

/** Imitates the phone's font size setting, which a browser lacks, on each text element once. */
function scaleText(fontScale: number) {
  const elements = document.querySelectorAll<HTMLElement>(
    ':is(input, textarea, [dir="auto"]):not([data-scaled], [role="tab"] *, [data-testid="shareCard"] *)',
  );
  for (const element of elements) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    // The large readouts of Live do not scale.
    if (parseFloat(fontSize) > 48) continue;
    element.dataset.scaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
  }
}

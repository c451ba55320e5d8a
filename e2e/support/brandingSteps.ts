import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { AppDriver } from './AppDriver';
import { pickFile, type TestFile } from './files';
import { matchSubstring } from './sessionSteps';

const LOGO_DESIGNS = {
  round: { width: 400, height: 400, text: '46', fontSize: 220, color: '#0f172a', disc: '#ffffff' },
  wide: { width: 1200, height: 200, text: 'APEX WORKS', fontSize: 160, color: '#fde047', disc: '' },
  dark: { width: 600, height: 300, text: 'RR/7', fontSize: 240, color: '#111111', disc: '' },
};

type LogoDesign = keyof typeof LOGO_DESIGNS;

/** Draws a PNG with a transparent background. */
async function createLogoFile(page: Page, design: LogoDesign): Promise<TestFile> {
  const dataUrl = await page.evaluate(({ width, height, text, fontSize, color, disc }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d')!;
    if (disc) {
      context.fillStyle = disc;
      context.arc(width / 2, height / 2, width / 2, 0, 2 * Math.PI);
      context.fill();
    }
    Object.assign(context, {
      fillStyle: color,
      font: `italic ${fontSize}px Inter_700Bold`,
      textAlign: 'center',
      textBaseline: 'middle',
    });
    context.fillText(text, width / 2, height / 2, width);
    return canvas.toDataURL();
  }, LOGO_DESIGNS[design]);
  return {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: Buffer.from(dataUrl.split(',')[1]!, 'base64'),
  };
}

/** Needs the Branding screen without a logo. */
export async function chooseLogo(app: AppDriver, t: TFunction, design: LogoDesign) {
  const file = await createLogoFile(app.page, design);
  await pickFile(app.getButton(matchSubstring(t('branding.chooseLogo'))), file);
  await expect(app.getButton(t('branding.removeLogo'))).toBeVisible();
}

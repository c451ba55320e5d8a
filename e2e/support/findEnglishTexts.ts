import { getTranslations } from '@dev/testing/translations';
import type { Page } from '@playwright/test';

import type { Language } from '@/types/settings';

import { matchSubstring } from './sessionSteps';

const NUMERIC_PLACEHOLDER = /{{(count|number|turn)}}/g;

/** Matches `text` as whole words, with any values in its placeholders. */
function createTextPattern(text: string): RegExp {
  const source = text
    .replace(NUMERIC_PLACEHOLDER, '{{count}}')
    .replace(/<.*?>/g, '')
    .split(/({{\w+}})/)
    .map((part) => {
      if (part === '{{count}}') return '\\d+';
      return part.startsWith('{{') ? '.+' : part && matchSubstring(part).source;
    })
    .join('');
  return new RegExp(`(?<!\\p{L})${source}(?!\\p{L})`, 'u');
}

/** The texts, accessibility labels and placeholders of the screen on top. */
function readVisibleTexts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.body.querySelectorAll('*')]
      .filter((element) => element.checkVisibility())
      .flatMap((element) => [
        [...element.childNodes].some((node) => node instanceof Text) ? element.textContent : null,
        ...['aria-label', 'aria-valuetext', 'placeholder', 'alt'].map((name) =>
          element.getAttribute(name),
        ),
      ])
      .filter((text) => text !== null),
  );
}

/** The visible texts that contain an English text which occurs in no text of `language`. */
export async function findEnglishTexts(page: Page, language: Language): Promise<string[]> {
  const translatedTexts = [...getTranslations(language).values()].map((text) =>
    text.replace(NUMERIC_PLACEHOLDER, '1'),
  );
  const englishOnlyPatterns = [...getTranslations('en').values()]
    .map(createTextPattern)
    .filter((pattern) => !translatedTexts.some((text) => pattern.test(text)));
  const visibleTexts = await readVisibleTexts(page);
  return visibleTexts.filter((text) => englishOnlyPatterns.some((pattern) => pattern.test(text)));
}

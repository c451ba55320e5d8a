import { resolveLocale } from './resolveLocale';

const FRENCH = { languageCode: 'fr', languageTag: 'fr-CH' };
const GERMAN = { languageCode: 'de', languageTag: 'de-CH' };

it('follows the first supported system language, with its region', () => {
  expect(resolveLocale(null, [FRENCH, GERMAN])).toEqual({ language: 'de', locale: 'de-CH' });
});

it('falls back to English when no system language is supported', () => {
  expect(resolveLocale(null, [FRENCH]).language).toBe('en');
});

it('prefers the chosen language to the system language', () => {
  expect(resolveLocale('pl', [GERMAN])).toEqual({ language: 'pl', locale: 'pl' });
});

import { collectStringValues } from '@dev/testing/collectStringValues';
import { getTranslations, removePluralSuffix } from '@dev/testing/translations';

import { LANGUAGES } from '@/types/settings';

import appConfig from '../../app.config';
import en from './locales/en.json';

const TYPE_CHECK_TIMEOUT_MS = 240_000;

const english = getTranslations('en');

/** Interpolations such as {{count}}, and the tags of `Trans` such as <gap>. */
function listPlaceholders(text: string): string[] {
  return (text.match(/{{.*?}}|<.*?>/g) ?? []).sort();
}

describe.each(LANGUAGES)('%s', (language) => {
  const translations = getTranslations(language);

  it('has exactly the English keys, in the plural forms of its own rules', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...english.keys()].flatMap((key) => {
      const baseKey = removePluralSuffix(key);
      return key === baseKey ? [key] : pluralCategories.map((category) => `${baseKey}_${category}`);
    });

    expect([...translations.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has the placeholders of the English text in every text', () => {
    const mismatches = [...translations].filter(([key, text]) => {
      const englishText = english.get(`${removePluralSuffix(key)}_other`) ?? english.get(key) ?? '';
      return listPlaceholders(text).join() !== listPlaceholders(englishText).join();
    });

    expect(mismatches).toEqual([]);
  });

  it('has no empty text', () => {
    expect([...translations].filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('provides its iOS permission texts to the app config', () => {
    expect(appConfig.locales?.[language]).toEqual({
      ios: {
        NSBluetoothAlwaysUsageDescription: translations.get(
          'ios.NSBluetoothAlwaysUsageDescription',
        ),
        NSPhotoLibraryUsageDescription: translations.get('ios.NSPhotoLibraryUsageDescription'),
        NSPhotoLibraryAddUsageDescription: translations.get(
          'ios.NSPhotoLibraryAddUsageDescription',
        ),
      },
    });
  });
});

it('gives Info.plist the English permission texts as its defaults', () => {
  expect(appConfig.ios?.infoPlist).toMatchObject(en.ios);
});

it(
  'uses every English key outside the iOS section in src/',
  () => {
    const stringValues = collectStringValues();

    const unusedKeys = [...english.keys()].filter(
      (key) => !key.startsWith('ios.') && !stringValues.has(removePluralSuffix(key)),
    );

    expect(unusedKeys).toEqual([]);
  },
  TYPE_CHECK_TIMEOUT_MS,
);

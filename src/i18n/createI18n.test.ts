import type { TFunction } from 'i18next';

describe('without a built-in Intl.PluralRules, as on Hermes', () => {
  const builtInPluralRules = Intl.PluralRules;
  let t: TFunction;

  beforeAll(() => {
    Reflect.deleteProperty(Intl, 'PluralRules');
    // The polyfill installs itself on import, so the module must load after the deletion.
    const { createI18n } = jest.requireActual<typeof import('./createI18n')>('./createI18n');
    t = createI18n('pl').t;
  });

  afterAll(() => {
    Object.assign(Intl, { PluralRules: builtInPluralRules });
  });

  it.each([
    [0, '0 okrążeń'],
    [1, '1 okrążenie'],
    [2, '2 okrążenia'],
    [5, '5 okrążeń'],
    [12, '12 okrążeń'],
    [21, '21 okrążeń'],
    [22, '22 okrążenia'],
    [112, '112 okrążeń'],
  ])('writes a lap count of %d in Polish as %s', (count, expectedText) => {
    expect(t('common.lapCount', { count })).toBe(expectedText);
  });
});

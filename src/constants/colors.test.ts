import { type ColorName, DARK_COLORS, LIGHT_COLORS, type Tone } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const TONES: Tone[] = ['neutral', 'accent', 'success', 'warning', 'danger', 'personalBest'];
const TINTED_BACKGROUNDS = TONES.map((tone) => `${tone}Background` as const);

/** The relative luminance of a `#rrggbb` colour, as WCAG 2 defines it. */
function computeLuminance(color: string): number {
  const [red, green, blue] = color.match(/\w\w/g)!.map((digits) => {
    const value = parseInt(digits, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_themeName, colors) => {
  function listLowContrastBackgrounds(text: ColorName, backgrounds: ColorName[]): ColorName[] {
    return backgrounds.filter((background) => {
      const luminances = [text, background].map((name) => computeLuminance(colors[name]) + 0.05);
      return Math.max(...luminances) / Math.min(...luminances) < MIN_CONTRAST_RATIO;
    });
  }

  it.each(['text', 'secondaryText'] as const)(
    'gives %s enough contrast on every surface',
    (text) => {
      const surfaces: ColorName[] = ['background', 'card', 'fill', ...TINTED_BACKGROUNDS];

      expect(listLowContrastBackgrounds(text, surfaces)).toEqual([]);
    },
  );

  it.each(TONES)('gives %s text enough contrast on its own tint and on plain surfaces', (tone) => {
    const surfaces: ColorName[] = ['background', 'card', `${tone}Background`];

    expect(listLowContrastBackgrounds(tone, surfaces)).toEqual([]);
  });

  it('gives the text of filled buttons enough contrast', () => {
    expect(listLowContrastBackgrounds('onFill', ['accentFill', 'dangerFill'])).toEqual([]);
  });
});

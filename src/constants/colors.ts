export const LIGHT_COLORS = {
  background: '#f8fafc',
  card: '#ffffff',
  border: '#e2e8f0',
  inputBorder: '#cbd5e1',
  /** Inset surfaces: the track of a segmented control or a progress bar, a pressed row. */
  fill: '#eef2f7',
  /** The selected segment on `fill`. */
  raisedFill: '#ffffff',
  scrim: 'rgba(2, 6, 23, 0.5)',
  shadow: 'rgba(15, 23, 42, 0.12)',
  text: '#0f172a',
  secondaryText: '#5a6980',
  /** Between `text` and `secondaryText`: field labels, and text on `fill`. */
  neutral: '#475569',
  neutralBackground: '#eef2f7',
  accent: '#2563eb',
  accentBackground: '#eff6ff',
  /** Filled buttons and banners; `onFill` is their text. */
  accentFill: '#2563eb',
  dangerFill: '#dc2626',
  onFill: '#ffffff',
  success: '#15803d',
  successBackground: '#e2fbeb',
  warning: '#b45309',
  warningBackground: '#fef5d6',
  danger: '#d32020',
  dangerBackground: '#feecec',
  personalBest: '#7e22ce',
  personalBestBackground: '#f3e8ff',
  lapA: '#0277b6',
  lapB: '#c026d3',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#020617',
  card: '#0f172a',
  border: '#1e293b',
  inputBorder: '#334155',
  fill: '#1e293b',
  raisedFill: '#3b4a61',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  text: '#f8fafc',
  secondaryText: '#94a3b8',
  neutral: '#b6c2d2',
  neutralBackground: '#1e293b',
  accent: '#60a5fa',
  accentBackground: '#172554',
  accentFill: '#2563eb',
  dangerFill: '#dc2626',
  onFill: '#ffffff',
  success: '#4ade80',
  successBackground: '#052e16',
  warning: '#fbbf24',
  warningBackground: '#3a2508',
  danger: '#f87171',
  dangerBackground: '#3b1219',
  personalBest: '#d8b4fe',
  personalBestBackground: '#35155d',
  lapA: '#38bdf8',
  lapB: '#e879f9',
};

/** A colour that has a matching `…Background` token. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'personalBest';

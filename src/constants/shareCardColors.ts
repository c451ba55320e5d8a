/** Share cards are always dark, so these do not follow the theme. */
export const SHARE_CARD_COLORS = {
  background: '#030712',
  primaryGlow: '#1d4ed8',
  secondaryGlow: '#7e22ce',
  text: '#ffffff',
  secondaryText: '#a8b5c9',
  rule: 'rgba(168, 181, 201, 0.22)',
  trackEdge: '#475a7d',
  trackSurface: '#0a1124',
  personalBest: '#e9d5ff',
  personalBestBackground: 'rgba(147, 51, 234, 0.45)',
  logoBackground: '#ffffff',
} as const;

/** Maps are always dark, so these do not follow the theme. */
export const MAP_COLORS = {
  background: '#0b1220',
  thumbnail: '#162033',
  band: '#1e293b',
  line: '#38bdf8',
  neutralLine: '#64748b',
  contextLine: '#3b4a61',
  timingLine: '#f8fafc',
  sectorLine: '#cbd5e1',
  marker: '#ffffff',
  onFill: '#020617',
  caption: '#94a3b8',
  control: 'rgba(30, 41, 59, 0.92)',
  green: '#22c55e',
  amber: '#f59e0b',
  red: '#f45b5b',
  /** From the most negative value through zero to the most positive. */
  diverging: ['#fb5a3c', '#fdba74', '#7c8aa0', '#5eead4', '#22a7f5'],
} as const;

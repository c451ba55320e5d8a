export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 20, full: 999 } as const;
export const SCREEN_MARGIN = SPACING.lg;
export const MIN_TOUCH_TARGET = 44;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;

export const LANGUAGES = ['en', 'pl', 'de', 'it', 'es'] as const;
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

export type Language = (typeof LANGUAGES)[number];
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

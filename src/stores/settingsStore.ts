import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { LANGUAGES, UNIT_SYSTEMS } from '@/types/settings';

export const MAX_BRANDING_TEXT_LENGTH = 30;

const brandingLogoSchema = z.object({
  /** Relative to the file store. */
  path: z.string(),
  widthPx: z.number().positive(),
  heightPx: z.number().positive(),
  /** For a dark transparent logo, which the dark card would hide. */
  hasWhiteBackground: z.boolean().catch(false),
});

/** Each damaged or missing value falls back to its default without affecting the others. */
const settingsSchema = z.object({
  /** Null follows the system. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  unitSystem: z.enum(UNIT_SYSTEMS).catch('metric'),
  mapStyle: z.enum(['satellite', 'outline']).catch('satellite'),
  brandingLogo: brandingLogoSchema.nullable().catch(null),
  brandingText: z.string().max(MAX_BRANDING_TEXT_LENGTH).catch(''),
  hasSeenWelcome: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;
export type BrandingLogo = z.infer<typeof brandingLogoSchema>;

const DEFAULT_SETTINGS = settingsSchema.parse({});

export const useSettingsStore = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'settings',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (storedSettings) => settingsSchema.catch(DEFAULT_SETTINGS).parse(storedSettings),
    skipHydration: true,
  }),
);

/** Unreadable storage leaves the defaults in place. */
export async function loadSettings(): Promise<void> {
  await useSettingsStore.persist.rehydrate();
}

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}

export function markWelcomeSeen(): void {
  updateSettings({ hasSeenWelcome: true });
}

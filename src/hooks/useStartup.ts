import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';

import type { Adapters } from '@/adapters/adapters';
import { FONTS } from '@/constants/typography';
import { type AppRuntime, createAppRuntime } from '@/stores/appRuntime';
import { loadSettings } from '@/stores/settingsStore';

const FONT_FILES = {
  [FONTS.regular]: Inter_400Regular,
  [FONTS.medium]: Inter_500Medium,
  [FONTS.semiBold]: Inter_600SemiBold,
  [FONTS.bold]: Inter_700Bold,
  [FONTS.measurement]: BarlowSemiCondensed_600SemiBold,
};

type StartupState =
  | { status: 'starting' }
  | { status: 'ready'; runtime: AppRuntime }
  | { status: 'failed'; error: unknown };

async function startApp(adapters: Adapters): Promise<StartupState> {
  const fontLoading = loadAsync(FONT_FILES).catch(adapters.crashReporter.reportError);
  try {
    await loadSettings();
    return { status: 'ready', runtime: await createAppRuntime(adapters) };
  } catch (error) {
    adapters.crashReporter.reportError(error);
    return { status: 'failed', error };
  } finally {
    await fontLoading;
  }
}

/** Android can mount the app again in a running process, while the first runtime is still active. */
const startedApps = new WeakMap<Adapters, Promise<StartupState>>();

async function startAppOnce(adapters: Adapters): Promise<StartupState> {
  const startup = startedApps.get(adapters) ?? startApp(adapters);
  startedApps.set(adapters, startup);
  const state = await startup;
  if (state.status === 'failed') startedApps.delete(adapters);
  return state;
}

/** Loads the fonts, settings and stored data behind the splash screen. */
export function useStartup(adapters: Adapters): { state: StartupState; retry: () => void } {
  const [state, setState] = useState<StartupState>({ status: 'starting' });
  const attemptStartup = useCallback(() => void startAppOnce(adapters).then(setState), [adapters]);

  useEffect(attemptStartup, [attemptStartup]);
  useEffect(() => {
    if (state.status !== 'starting') void hideAsync();
  }, [state.status]);

  return {
    state,
    retry() {
      setState({ status: 'starting' });
      attemptStartup();
    },
  };
}

import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadSettings, updateSettings, useSettingsStore } from './settingsStore';

const DEFAULT_SETTINGS = useSettingsStore.getInitialState();

beforeEach(() => updateSettings(DEFAULT_SETTINGS));

it('stores a changed setting', async () => {
  updateSettings({ unitSystem: 'imperial' });

  const storedSettings = JSON.parse((await AsyncStorage.getItem('settings'))!).state;

  expect(storedSettings.unitSystem).toBe('imperial');
});

it.each(['{"state": {"langua', 'null', '{"state": 7, "version": 0}'])(
  'falls back to the defaults for the stored text %s',
  async (storedText) => {
    await AsyncStorage.setItem('settings', storedText);

    await loadSettings();

    expect(useSettingsStore.getState()).toEqual(DEFAULT_SETTINGS);
  },
);

it('keeps the valid settings beside a damaged one', async () => {
  const state = { language: 'de', unitSystem: 'nautical' };
  await AsyncStorage.setItem('settings', JSON.stringify({ state, version: 0 }));

  await loadSettings();

  expect(useSettingsStore.getState()).toEqual({ ...DEFAULT_SETTINGS, language: 'de' });
});

import type { ComponentType } from 'react';

import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSettingsStore } from '@/stores/settingsStore';
import type { MapRendererProps } from '@/types/map';

import { OutlineMap } from './OutlineMap';

interface MapRendererChoice {
  Renderer: ComponentType<MapRendererProps>;
  hasImagery: boolean;
  isImageryAvailable: boolean;
}

/** The outline renders offline, without a map key, and when the user has picked it. */
export function useMapRenderer(): MapRendererChoice {
  const { SatelliteMap } = useAppRuntime().adapters;
  const isOnline = useIsOnline();
  const mapStyle = useSettingsStore((settings) => settings.mapStyle);
  const isImageryAvailable = SatelliteMap !== null && isOnline;
  const hasImagery = isImageryAvailable && mapStyle === 'satellite';
  return { Renderer: hasImagery ? SatelliteMap : OutlineMap, hasImagery, isImageryAvailable };
}

import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { type BrandingLogo, useSettingsStore } from '@/stores/settingsStore';

import { useAppRuntime } from './useAppRuntime';

export interface DisplayedLogo extends BrandingLogo {
  uri: string;
  /** The view that shows the logo must call one of these. */
  onLoad(): void;
  onError(): void;
}

export interface Branding {
  text: string;
  /** Null without a logo, and when its file is missing or cannot be decoded. */
  logo: DisplayedLogo | null;
  isLogoLoading: boolean;
}

export function useBranding(): Branding {
  const { fileStore } = useAppRuntime().context;
  const text = useSettingsStore((settings) => settings.brandingText).trim();
  const storedLogo = useSettingsStore((settings) => settings.brandingLogo);
  const [loadedUri, setLoadedUri] = useState<string>();
  const [failedUri, setFailedUri] = useState<string>();
  const path = storedLogo?.path;

  const { data: uri, isPending } = useQuery({
    queryKey: ['brandingLogoUri', path],
    queryFn: async () =>
      path && (await fileStore.getFileSize(path)) ? fileStore.getFileUri(path) : null,
  });

  if (!storedLogo || !uri || uri === failedUri)
    return { text, logo: null, isLogoLoading: isPending };
  return {
    text,
    logo: { ...storedLogo, uri, onLoad: () => setLoadedUri(uri), onError: () => setFailedUri(uri) },
    isLogoLoading: uri !== loadedUri,
  };
}

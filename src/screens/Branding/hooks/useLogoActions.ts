import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import {
  deleteUnusedLogoFiles,
  LogoError,
  MAX_LOGO_SIZE_MB,
  saveLogoFile,
} from '@/services/files/brandingLogo';
import { updateSettings } from '@/stores/settingsStore';

export interface LogoActions {
  isPicking: boolean;
  /** A cancelled or failed pick keeps the current logo. */
  pickLogo(): void;
  removeLogo(): void;
}

export function useLogoActions(): LogoActions {
  const { t } = useTranslation();
  const { context, adapters } = useAppRuntime();

  function getErrorMessage(error: Error): string | undefined {
    if (!(error instanceof LogoError)) return undefined;
    return error.code === 'tooLarge'
      ? t('branding.logoTooLarge', { sizeMb: MAX_LOGO_SIZE_MB })
      : t('branding.logoUnreadable');
  }

  const picking = useAction(
    async () => {
      const image = await adapters.filePicker.pickImage();
      if (!image) return;
      const path = await saveLogoFile(context, image);
      const { widthPx, heightPx } = image;
      updateSettings({ brandingLogo: { path, widthPx, heightPx, hasWhiteBackground: false } });
      await deleteUnusedLogoFiles(context, path);
    },
    { getErrorMessage },
  );

  return {
    isPicking: picking.isPending,
    pickLogo: () => picking.mutate(),
    removeLogo() {
      updateSettings({ brandingLogo: null });
      void deleteUnusedLogoFiles(context, null);
    },
  };
}

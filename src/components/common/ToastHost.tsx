import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { dismissToast, useToastStore } from '@/stores/toastStore';

import { ToastView } from './ToastView';

const TOAST_DURATION_MS = 5000;

/** Shows and announces each toast, and dismisses it after a timeout. */
export function ToastHost(): ReactElement {
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return <ToastView />;
}

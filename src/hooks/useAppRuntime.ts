import { createContext, useContext } from 'react';

import type { AppRuntime } from '@/stores/appRuntime';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = useContext(AppRuntimeContext);
  if (!runtime) throw new Error('useAppRuntime requires an AppRuntimeContext provider');
  return runtime;
}

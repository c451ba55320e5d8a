import { useEffect } from 'react';

import { useAppRuntime } from './useAppRuntime';

export function useKeepAwake(isActive: boolean): void {
  const { deviceControls } = useAppRuntime().adapters;
  useEffect(
    () => (isActive ? deviceControls.keepScreenAwake() : undefined),
    [deviceControls, isActive],
  );
}

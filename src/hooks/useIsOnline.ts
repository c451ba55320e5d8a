import { useEffect, useState } from 'react';

import { useAppRuntime } from './useAppRuntime';

export function useIsOnline(): boolean {
  const { networkState } = useAppRuntime().adapters;
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => networkState.subscribeToOnlineState(setIsOnline), [networkState]);
  return isOnline;
}

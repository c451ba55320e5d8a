import { useEffect } from 'react';

import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useAccelerationTester } from '@/hooks/useLive';
import type { AccelerationSnapshot } from '@/services/live/AccelerationTester';
import type { AccelerationTest } from '@/types/acceleration';

/** Keeps the test running while it is on screen, until it has a result, which it returns. */
export function useAccelerationTest(
  test: AccelerationTest,
  vehicleId: string | null,
  isFocused: boolean,
): AccelerationSnapshot['result'] {
  const { live, adapters } = useAppRuntime();
  const result = useAccelerationTester((snapshot) =>
    snapshot.result?.run.test === test && snapshot.result.run.vehicleId === vehicleId
      ? snapshot.result
      : null,
  );
  const isActive = isFocused && result === null;

  useEffect(() => {
    if (!isActive || vehicleId === null) return;
    live.acceleration.startTest(test, vehicleId);
    return () => live.acceleration.stopTest();
  }, [isActive, live, test, vehicleId]);

  useEffect(
    () =>
      live.acceleration.store.subscribe((snapshot, previous) => {
        const run = snapshot.result?.run;
        if (run && run !== previous.result?.run) {
          adapters.deviceControls.playHaptic(run.invalidReason ? 'warning' : 'success');
        } else if (snapshot.phase === 'armed' && previous.phase !== 'armed') {
          adapters.deviceControls.playHaptic('selection');
        }
      }),
    [adapters, live],
  );

  return result;
}

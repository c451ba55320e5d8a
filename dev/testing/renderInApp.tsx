import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import type { Adapters } from '@/adapters/adapters';
import { LocalizationProvider } from '@/components/LocalizationProvider';
import { AppRuntimeContext } from '@/hooks/useAppRuntime';
import type { ServiceContext } from '@/services/serviceContext';
import type { AppRuntime } from '@/stores/appRuntime';
import { createQueryClient } from '@/stores/queryClient';
import type { ViewSize } from '@/types/map';

import { createTestContext } from './createTestContext';

interface RenderOptions {
  context?: ServiceContext;
  SatelliteMap?: Adapters['SatelliteMap'];
  isOnline?: boolean;
}

/** Renders under the app's providers, for a component that needs no logger and no server. */
export async function renderInApp(element: ReactElement, options: RenderOptions = {}) {
  const { SatelliteMap = null, isOnline = true } = options;
  const context = options.context ?? (await createTestContext());
  const queryClient = createQueryClient(context);
  // A finite lifetime starts a timer that would outlive the test.
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  const adapters: Partial<Adapters> = {
    SatelliteMap,
    networkState: {
      subscribeToOnlineState(listener) {
        listener(isOnline);
        return () => undefined;
      },
    },
    deviceControls: { playHaptic: (_) => {} } as Adapters['deviceControls'],
  };
  const runtime = { adapters, context, queryClient } as AppRuntime;

  function Providers({ children }: PropsWithChildren): ReactElement {
    return (
      <LocalizationProvider>
        <AppRuntimeContext value={runtime}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </AppRuntimeContext>
      </LocalizationProvider>
    );
  }

  render(element, { wrapper: Providers });
}

/** Gesture Handler takes the callbacks of a render in a later task. */
export async function flushGestureUpdates(): Promise<void> {
  await act(() => new Promise((resolve) => setImmediate(resolve)));
}

/** Jest has no layout engine, so a view that measures itself is told its size. */
export async function layOutView(accessibilityLabel: string, size: ViewSize): Promise<void> {
  fireEvent(screen.getByLabelText(accessibilityLabel), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, ...size } },
  });
  await flushGestureUpdates();
}

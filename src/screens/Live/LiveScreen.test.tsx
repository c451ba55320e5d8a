import { createTestContext } from '@dev/testing/createTestContext';
import { renderInApp } from '@dev/testing/renderInApp';
import { createRunSamples } from '@dev/testing/storedSessions';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import mitt from 'mitt';
import type { ComponentProps, ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';

import type { Text } from '@/components/common/Text';
import { AppRuntimeContext } from '@/hooks/useAppRuntime';
import type { LiveSource } from '@/services/live/liveSource';
import type { ConnectionSnapshot } from '@/services/logger/loggerConnection';
import { createSyncStore } from '@/services/sync/syncQueue';
import type { AppRuntime } from '@/stores/appRuntime';
import { createLiveRuntime } from '@/stores/live/liveRuntime';
import type { TabParamList } from '@/types/navigation';
import type { Sample } from '@/types/recording';

import { LiveScreen } from './LiveScreen';

/** The content of each text element that has rendered. */
const mockRenderedTexts: ReactNode[] = [];

jest.mock('@/components/common/Text', () => ({
  Text(props: ComponentProps<typeof Text>) {
    mockRenderedTexts.push(props.children);
    return jest.requireActual('@/components/common/Text').Text(props);
  },
}));

const Tabs = createBottomTabNavigator<TabParamList>();
const [FIRST_SAMPLE, SECOND_SAMPLE, ...LATER_SAMPLES] = createRunSamples(0, 180_000);

async function renderLiveScreen() {
  const context = await createTestContext();
  const events = mitt<{ sample: Sample }>();
  const status = { batteryPct: 82, gpsFix: '3d', recordingSid: null };
  const connectionStore = createStore(
    () => ({ state: 'connected', logger: { status } }) as ConnectionSnapshot,
  );
  const logger: LiveSource = {
    connection: {
      store: connectionStore,
      subscribeToSamples(listener) {
        events.on('sample', listener);
        return () => events.off('sample', listener);
      },
    },
    assignment: { store: createStore(() => ({ vehicleId: null, isPending: false })) },
    sync: { holdSync: () => jest.fn() },
  };
  const keepScreenAwake = jest.fn(() => jest.fn());
  const live = await createLiveRuntime(context, logger);
  const sync = { store: createSyncStore() };
  const runtime = {
    context,
    logger: { ...logger, sync },
    live,
    adapters: { deviceControls: { keepScreenAwake } },
  };
  await renderInApp(
    <AppRuntimeContext value={runtime as unknown as AppRuntime}>
      <NavigationContainer>
        <Tabs.Navigator>
          <Tabs.Screen name="Live" component={LiveScreen} />
        </Tabs.Navigator>
      </NavigationContainer>
    </AppRuntimeContext>,
    { context },
  );

  /** Gives React the chance to render after each sample, then lets one sample interval pass. */
  async function sendSamples(samples: Sample[]): Promise<void> {
    mockRenderedTexts.length = 0;
    for (const sample of samples) act(() => events.emit('sample', sample));
    await act(() => jest.advanceTimersByTimeAsync(50));
  }
  await sendSamples([{ ...FIRST_SAMPLE!, leanDeg: 38 }]);
  await sendSamples([]);
  return { sendSamples, connectionStore, keepScreenAwake };
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('LiveScreen', () => {
  it('renders only the readout whose value a sample changed', async () => {
    const { sendSamples } = await renderLiveScreen();

    await sendSamples([{ ...SECOND_SAMPLE!, leanDeg: 38, gLong: 0.5 }]);

    expect(mockRenderedTexts).toEqual(['+0.50', 'long']);
  });

  it('renders a readout twice for 180 s of samples that arrive at once', async () => {
    const { sendSamples } = await renderLiveScreen();

    await sendSamples(LATER_SAMPLES.map((sample) => ({ ...sample, gLong: 1 + sample.t / 1e5 })));

    expect(mockRenderedTexts.filter((text) => text === 'long')).toHaveLength(2);
  });

  it('shows no reading once the samples have stopped', async () => {
    await renderLiveScreen();
    expect(screen.getByText('+38°')).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.queryByText('+38°')).toBeNull();
    expect(screen.getByText('Waiting for data')).toBeOnTheScreen();
  });

  it('offers to connect when the link drops outside a recording', async () => {
    const { connectionStore } = await renderLiveScreen();

    act(() => connectionStore.setState({ state: 'disconnected' }));

    expect(screen.getByRole('button', { name: 'Connect logger' })).toBeOnTheScreen();
  });

  it('keeps the screen awake', async () => {
    const { keepScreenAwake } = await renderLiveScreen();

    expect(keepScreenAwake).toHaveBeenCalledTimes(1);
  });
});

import { randomBytes } from 'node:crypto';

import type { NavigationProp } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import type { Adapters } from '@/adapters/adapters';
import type { SqlConnection } from '@/adapters/sqlConnection';
import { App } from '@/App';
import { MainTabs } from '@/navigation/MainTabs';
import type { RootStackParamList } from '@/types/navigation';

/** Long enough for a query, the render of its data and a list's next batch. */
const SETTLE_STEP_MS = 200;
const SETTLE_STEP_COUNT = 3;
const VIEW_LAYOUT = { x: 0, y: 0, width: 358, height: 260 };

const measuredViews = new WeakSet<object>();

type RenderedNode = string | { type: string; children: RenderedNode } | RenderedNode[] | null;

interface LaunchOptions extends Pick<Adapters, 'fileStore' | 'loggerTransport'> {
  connection: SqlConnection;
}

/** Mounts the whole app, signed out, under Jest's fake timers. Crash reports go to the console. */
export async function launchApp({ connection, ...options }: LaunchOptions): Promise<void> {
  const adapters: Adapters = {
    ...options,
    // An unsupported protocol makes every request fail before it opens a socket.
    apiUrl: 'offline://api',
    openSqlConnection: async () => connection,
    tokenStore: { getToken: async () => null, setToken: jest.fn(), deleteToken: jest.fn() },
    SatelliteMap: null,
    viewCapture: { captureView: jest.fn() },
    shareSheet: { shareFile: jest.fn() },
    filePicker: { pickFile: jest.fn(), pickImage: jest.fn() },
    networkState: { subscribeToOnlineState: () => jest.fn() },
    crashReporter: { reportError: (error) => console.error(error) },
    deviceControls: {
      openSystemSettings: jest.fn(),
      playHaptic: jest.fn(),
      keepScreenAwake: () => jest.fn(),
    },
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  };
  render(<App adapters={adapters} />);
  await settleApp();
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs pending work, and gives a size to each view that measures itself, so that it draws. */
export async function settleApp(): Promise<void> {
  for (let stepIndex = 0; stepIndex < SETTLE_STEP_COUNT; stepIndex++) {
    const views = screen.UNSAFE_root.findAll(
      (view) => typeof view.type === 'string' && view.props.onLayout && !measuredViews.has(view),
    );
    views.forEach((view) => measuredViews.add(view));
    const event = { nativeEvent: { layout: VIEW_LAYOUT }, persist: jest.fn() };
    await act(async () => views.forEach((view) => view.props.onLayout(event)));
    await advanceTime(SETTLE_STEP_MS);
  }
}

export async function openRoute(name: keyof RootStackParamList, params?: object): Promise<void> {
  const navigation: NavigationProp<Record<string, object | undefined>> =
    screen.UNSAFE_getByType(MainTabs).props.navigation;
  await act(async () => navigation.navigate(name, params));
  await settleApp();
}

/** Presses the last element with this text or label. A query by role takes seconds on a full app. */
export async function pressButton(name: string): Promise<void> {
  const matches = [...screen.queryAllByText(name), ...screen.queryAllByLabelText(name)];
  fireEvent.press(matches.at(-1)!);
  await settleApp();
}

/** Returns the strings and numbers that a phone refuses to render, but a browser shows. */
export function listStringsOutsideText(node: RenderedNode = screen.toJSON()): string[] {
  if (node === null) return [];
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap((child) => listStringsOutsideText(child));
  return node.type === 'Text' ? [] : listStringsOutsideText(node.children);
}

import { InboxSocket } from './inboxSocket';

class FakeWebSocket {
  static instances: FakeWebSocket[] = [];
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }
}

function connectSocket() {
  const onEvent = jest.fn();
  const onUnauthorized = jest.fn();
  const socket = new InboxSocket(
    'https://api.example.test/',
    { token: 'abc', onUnauthorized },
    onEvent,
  );
  socket.connect();
  return { socket, onEvent, onUnauthorized, connection: FakeWebSocket.instances[0]! };
}

beforeEach(() => {
  jest.useFakeTimers();
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});

afterEach(() => jest.useRealTimers());

it('sends the token in the first message and not in the URL', () => {
  const { connection } = connectSocket();

  connection.onopen?.();

  expect(connection.url).toBe('wss://api.example.test/ws');
  expect(connection.send).toHaveBeenCalledWith('{"type":"authenticate","token":"abc"}');
});

it('ignores heartbeats and unknown messages', () => {
  const { connection, onEvent } = connectSocket();

  for (const data of ['{"type":"heartbeat"}', '{"type":"future"}', '{', '{"type":"resync"}']) {
    connection.onmessage?.({ data });
  }

  expect(onEvent.mock.calls).toEqual([[{ type: 'resync' }]]);
});

it('reconnects within 1 s after the connection closes', () => {
  connectSocket().connection.onclose?.({ code: 1012 });

  jest.advanceTimersByTime(1000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('replaces a connection that is silent for 60 s', () => {
  const { connection } = connectSocket();
  connection.onmessage?.({ data: '{"type":"heartbeat"}' });

  jest.advanceTimersByTime(59_999);
  expect(connection.close).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1001);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('does not reconnect after close code 4401', () => {
  const { connection, onUnauthorized } = connectSocket();

  connection.onclose?.({ code: 4401 });

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

it('cancels a scheduled reconnection on disconnect', () => {
  const { socket, connection } = connectSocket();
  connection.onclose?.({ code: 1006 });

  socket.disconnect();

  expect(jest.getTimerCount()).toBe(0);
});

import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { type WebSocket, WebSocketServer } from 'ws';

import type { ApiSchemas } from '@/api/schemas';

import { ACCOUNT_ROUTES } from './accountRoutes';
import { FakeApiRefusal, FakeApiState } from './fakeApiState';
import type { FakeResponse, FakeRoutes } from './fakeRoute';
import { FILE_ROUTES } from './fileRoutes';
import { INBOX_ROUTES } from './inboxRoutes';

const ROUTES: FakeRoutes = { ...ACCOUNT_ROUTES, ...FILE_ROUTES, ...INBOX_ROUTES };
const CLOSE_CODE_UNAUTHORIZED = 4401;

/** What happens to one request instead of its normal handling. */
export type Fault =
  | { kind: 'noReply' }
  | { kind: 'reply'; response: FakeResponse }
  /** The route receives the first `bodyBytes` of the body (by default all), and its reply is lost. */
  | { kind: 'disconnect'; bodyBytes?: number };

export interface LoggedRequest {
  /** Method and path template, such as `PUT /media/{}`. */
  route: string;
  bodyBytes: number;
}

/** The server's routes in memory, on a loopback port, so that tests run the real HTTP client. */
export class FakeApi {
  readonly state = new FakeApiState();
  readonly requestLog: LoggedRequest[] = [];
  /** While false, every new request and WebSocket is disconnected without effect. */
  isReachable = true;

  private readonly faultsByRoute = new Map<string, (Fault | null)[]>();
  private readonly server = createServer((request, response) => {
    // Reading the body fails when the client cancels the request.
    buffer(request).then(
      (body) => this.serveRequest(request, body, response),
      () => response.destroy(),
    );
  });
  private readonly socketServer = new WebSocketServer({ server: this.server, path: '/ws' });

  static async start(): Promise<FakeApi> {
    const fakeApi = new FakeApi();
    fakeApi.socketServer.on('connection', (socket) => fakeApi.serveSocket(socket));
    await once(fakeApi.server.listen(0, '127.0.0.1'), 'listening');
    return fakeApi;
  }

  get apiUrl(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async readSignInCode(email: string): Promise<string> {
    const issuedCode = this.state.codesByEmail.get(email);
    if (!issuedCode) throw new Error(`No sign-in code was issued for ${email}`);
    return issuedCode.code;
  }

  /** Applies `faults` to the next requests of `route`, in order; null leaves a request alone. */
  injectFaults(route: string, ...faults: (Fault | null)[]): void {
    this.faultsByRoute.set(route, faults);
  }

  listRequests(route: string): LoggedRequest[] {
    return this.requestLog.filter((request) => request.route === route);
  }

  disconnectSockets(): void {
    for (const socket of this.socketServer.clients) socket.terminate();
  }

  disconnectRequests(): void {
    this.server.closeAllConnections();
  }

  async stop(): Promise<void> {
    this.disconnectSockets();
    const closing = once(this.server.close(), 'close');
    this.disconnectRequests();
    await closing;
  }

  private serveRequest(request: IncomingMessage, body: Buffer, response: ServerResponse): void {
    if (!this.isReachable) {
      response.destroy();
      return;
    }
    const { route } = matchRoute(request);
    const fault = this.faultsByRoute.get(route)?.shift();
    const receivedBody = fault?.kind === 'disconnect' ? body.subarray(0, fault.bodyBytes) : body;
    this.requestLog.push({ route, bodyBytes: receivedBody.length });
    if (fault?.kind === 'noReply') return;

    const reply = fault?.kind === 'reply' ? fault.response : this.runRoute(request, receivedBody);
    if (fault?.kind === 'disconnect') response.destroy();
    else writeResponse(response, reply);
  }

  private runRoute(request: IncomingMessage, body: Buffer): FakeResponse {
    const { route, parameter, query } = matchRoute(request);
    try {
      const handleRequest = ROUTES[route];
      if (!handleRequest) throw new FakeApiRefusal(404, 'routeNotFound');
      return handleRequest({ state: this.state, parameter, query, headers: request.headers, body });
    } catch (error) {
      if (!(error instanceof FakeApiRefusal)) throw error;
      return { status: error.status, body: { code: error.code, message: error.message } };
    }
  }

  private serveSocket(socket: WebSocket): void {
    if (!this.isReachable) return socket.terminate();
    socket.once('close', () => this.state.usersBySocket.delete(socket));
    socket.once('message', (text) => {
      const { token } = JSON.parse(String(text)) as ApiSchemas['ClientMessage'];
      const user = this.state.findUserByToken(token);
      if (!user) return socket.close(CLOSE_CODE_UNAUTHORIZED);
      this.state.usersBySocket.set(socket, user);
      socket.send(JSON.stringify({ type: 'ready' }));
    });
  }
}

/** A path that is not a route by itself has a parameter as its second segment. */
function matchRoute({ method, url = '' }: IncomingMessage) {
  const { pathname, searchParams: query } = new URL(url, 'http://127.0.0.1');
  const literalRoute = `${method} ${pathname}`;
  if (literalRoute in ROUTES) return { route: literalRoute, parameter: '', query };
  const [, resource, parameter = '', ...rest] = pathname.split('/');
  const route = `${method} /${[resource, '{}', ...rest].join('/')}`;
  return { route, parameter: decodeURIComponent(parameter), query };
}

function writeResponse(response: ServerResponse, { status, headers, body }: FakeResponse): void {
  response.writeHead(status, headers);
  response.end(Buffer.isBuffer(body) ? body : JSON.stringify(body));
}

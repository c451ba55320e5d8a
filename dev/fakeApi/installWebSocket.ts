import { WebSocket } from 'ws';

// Phones and browsers have this global; Node 20 does not.
Object.assign(globalThis, { WebSocket });

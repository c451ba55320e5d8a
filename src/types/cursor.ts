import type { StoreApi } from 'zustand';

/**
 * A position on a chart's x axis. It lives outside React state, so that moving it with `setState`
 * renders only the components that subscribe to it.
 */
export type Cursor = StoreApi<number>;

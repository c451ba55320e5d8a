import type { DeviceState } from '@/types/logger';

export type DeviceEvent =
  | 'connectionStarted'
  | 'linkEstablished'
  | 'pairingFailed'
  | 'linkLost'
  | 'syncStarted'
  | 'updateStarted'
  | 'activityEnded'
  | 'loggerUnpaired';

const LINK_EXITS = { linkLost: 'disconnected', loggerUnpaired: 'unpaired' } as const;

const TRANSITIONS: Record<DeviceState, Partial<Record<DeviceEvent, DeviceState>>> = {
  unpaired: { connectionStarted: 'connecting' },
  connecting: { ...LINK_EXITS, linkEstablished: 'connected', pairingFailed: 'unpaired' },
  connected: { ...LINK_EXITS, syncStarted: 'syncing', updateStarted: 'updating' },
  syncing: { ...LINK_EXITS, activityEnded: 'connected' },
  updating: { ...LINK_EXITS, activityEnded: 'connected' },
  disconnected: { connectionStarted: 'connecting', loggerUnpaired: 'unpaired' },
};

/** An event that has no transition from `state` leaves it unchanged. */
export function getNextState(state: DeviceState, event: DeviceEvent): DeviceState {
  return TRANSITIONS[state][event] ?? state;
}

import { getNextState } from './deviceStateMachine';

describe('getNextState', () => {
  it.each(['connecting', 'connected', 'syncing', 'updating'] as const)(
    'goes from %s to disconnected when the link is lost',
    (state) => {
      expect(getNextState(state, 'linkLost')).toBe('disconnected');
    },
  );

  it.each(['connecting', 'connected', 'syncing', 'updating', 'disconnected'] as const)(
    'goes from %s to unpaired on an unpair',
    (state) => {
      expect(getNextState(state, 'loggerUnpaired')).toBe('unpaired');
    },
  );

  it.each([
    ['unpaired', 'linkLost'],
    ['disconnected', 'activityEnded'],
    ['syncing', 'updateStarted'],
    ['updating', 'syncStarted'],
  ] as const)('stays %s on %s', (state, event) => {
    expect(getNextState(state, event)).toBe(state);
  });
});

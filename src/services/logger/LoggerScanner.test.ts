import type { LoggerHarness } from '@dev/testing/LoggerHarness';
import { setUpLoggerHarness } from '@dev/testing/setUpLoggerHarness';

import type { ScanSnapshot } from './LoggerScanner';

let harness: LoggerHarness;
setUpLoggerHarness((fixture) => ({ harness } = fixture));

async function scanFor(durationMs: number): Promise<ScanSnapshot> {
  await harness.runtime.scanner.startScan();
  await harness.advanceTime(durationMs);
  return harness.runtime.scanner.store.getState();
}

describe('LoggerScanner', () => {
  it('lists a logger once however often it advertises', async () => {
    const { loggers } = await scanFor(3000);

    expect(loggers.map(({ serial }) => serial)).toEqual(['KL-20417', 'KL-31882']);
  });

  it('finishes empty after 10 s with no logger in range', async () => {
    harness.logger.settings.setState({ isInRange: false });

    expect(await scanFor(10_000)).toMatchObject({ phase: 'finished', loggers: [] });
  });

  it.each(['isBluetoothOn', 'isPermissionGranted'])('waits to scan until %s', async (setting) => {
    harness.logger.settings.setState({ [setting]: false });
    expect((await scanFor(20_000)).phase).toBe('requested');

    harness.logger.settings.setState({ [setting]: true });

    expect(harness.runtime.scanner.store.getState().phase).toBe('scanning');
  });

  it('stops the scan before it connects', async () => {
    const stopScan = jest.fn();
    jest.spyOn(harness.transport, 'startScan').mockReturnValue(stopScan);
    const connect = jest.spyOn(harness.transport, 'connect');
    await scanFor(0);

    void harness.runtime.scanner.pairLogger({ deviceId: 'any', serial: 'KL-1', rssiDbm: -50 });

    expect(stopScan.mock.invocationCallOrder[0]).toBeLessThan(connect.mock.invocationCallOrder[0]!);
  });

  it('names the logger whose pairing failed', async () => {
    const { scanner } = harness.runtime;
    const selectedLogger = (await scanFor(1000)).loggers[1]!;

    await harness.waitForResult(scanner.pairLogger(selectedLogger));

    expect(scanner.store.getState()).toMatchObject({ phase: 'pairingFailed', selectedLogger });
  });
});

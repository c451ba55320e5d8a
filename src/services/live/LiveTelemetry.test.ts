import { THREE_LAP_SCRIPT } from '@dev/simulator/scripts';
import { simulateRecording, simulateSession } from '@dev/simulator/simulateRecording';
import { type LiveHarness, setUpLiveHarness } from '@dev/testing/LiveHarness';

import { encodeSampleFile } from '@/formats/sampleFile';
import { listSamples } from '@/utils/recording';

import { saveSession } from '../sessions/saveSession';
import type { TelemetrySnapshot } from './LiveTelemetry';

const { recording, crossingTimesMs } = simulateSession(THREE_LAP_SCRIPT);

let live: LiveHarness;

setUpLiveHarness((created) => (live = created));

function getSnapshot(): TelemetrySnapshot {
  return live.runtime.telemetry.store.getState();
}

describe('readouts', () => {
  it('publishes at most 3 updates for 180 s of samples that arrive at once', async () => {
    const listener = jest.fn();
    live.runtime.telemetry.store.subscribe(listener);

    await live.sendSamples(recording, 0, 180_000);

    expect(listener.mock.calls.length).toBeLessThanOrEqual(3);
    expect(getSnapshot().sample?.t).toBe(179_950);
  });

  it('clears the sample as soon as the link drops', async () => {
    const { loggerHarness } = live;
    await live.sendSamples(recording, 0, 9000);

    loggerHarness.logger.link!.drop();
    await loggerHarness.waitUntil(() => loggerHarness.state === 'disconnected');

    expect(getSnapshot()).toMatchObject({ sample: null, recentSamples: [] });
  });

  it('clears the sample after 1 s without data on an open link', async () => {
    await live.sendSamples(recording, 0, 9000);

    await live.loggerHarness.advanceTime(1000);

    expect(getSnapshot().sample).toBeNull();
  });

  it('takes no maximum lean from one bad sample or a parked bike', async () => {
    const leanDeg = recording.leanDeg.map(() => 0);
    leanDeg.fill(88, 0, 30).fill(-45, 400, 420).fill(40, 500, 520).fill(78, 600, 601);

    await live.sendSamples({ ...recording, leanDeg }, 0, 60_000);

    expect(getSnapshot().peaks).toMatchObject({ leanLeftDeg: 45, leanRightDeg: 40 });
  });
});

describe('lap timing', () => {
  it('agrees with the saved session at a new track', async () => {
    await live.startRecording();
    const liveLapTimesMs: unknown[] = [];
    let fromMs = 0;
    for (const crossingTimeMs of crossingTimesMs.slice(1)) {
      await live.sendSamples(recording, fromMs, crossingTimeMs + 5000);
      liveLapTimesMs.push(getSnapshot().timing?.lastLap?.timeMs);
      fromMs = crossingTimeMs + 5000;
    }
    await live.sendSamples(recording, fromMs);

    await live.stopRecording();

    const savedLapTimesMs = await live.listLapTimes();
    expect(liveLapTimesMs).toEqual(savedLapTimesMs.map((timeMs) => expect.closeTo(timeMs, -0.5)));
  });

  it('shows −500 ms and a new best for a 59.500 lap against a stored best of 60.000', async () => {
    const { loggerHarness, vehicle } = live;
    const sampleFileBytes = encodeSampleFile(simulateRecording({ laps: [{}] }));
    await loggerHarness.waitForResult(
      saveSession(loggerHarness.context, {
        sampleFileBytes,
        startedAtMs: 0,
        vehicleId: vehicle.id,
      }),
    );
    await live.startRecording();

    await live.sendSamples(simulateRecording({ laps: [{ lapTimeMs: 59_500 }] }));

    expect(getSnapshot().timing?.lastLap).toMatchObject({
      deltaMs: expect.closeTo(-500, -0.5),
      isNewBest: true,
    });
  });

  it('starts again with a manual recording', async () => {
    await live.sendSamples(recording);

    await live.startRecording();

    expect(getSnapshot().timing).toBeNull();
  });

  it('stops the lap clock when the recording stops', async () => {
    await live.startRecording();
    await live.sendSamples(recording);

    await live.stopRecording();

    expect(getSnapshot().timing).toBeNull();
  });

  it('starts again with an automatic recording', async () => {
    const { loggerHarness } = live;
    await live.sendSamples(recording);
    loggerHarness.logger.player.loadScript(
      listSamples(simulateRecording({ laps: [], restMs: 10_000 })),
    );

    loggerHarness.logger.player.playScript();
    loggerHarness.logger.handleStateChange();
    await loggerHarness.advanceTime(20_000);

    expect(getSnapshot().timing).toMatchObject({ phase: 'findingTrack', lastLap: null });
  });
});

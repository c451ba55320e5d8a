import { listSamples } from '@/utils/recording';
import { ANTIMERIDIAN_CIRCUIT } from '@dev/simulator/fieldCircuits';
import { THREE_LAP_SCRIPT, THREE_LAP_TIMES_MS } from '@dev/simulator/scripts';
import { simulateRecording, simulateSession } from '@dev/simulator/simulateRecording';
import {
  analyzeSamples,
  analyzeScript,
  createKnownTrack,
  measureMaxError,
} from '@dev/testing/analysisFixtures';
import { cropRecording } from '@dev/testing/sampleEdits';

import { LiveLapTimer } from './live/LiveLapTimer';
import { compareLaps } from './trace/compareLaps';

const circuit = ANTIMERIDIAN_CIRCUIT;
const script = { ...THREE_LAP_SCRIPT, circuit };
const track = createKnownTrack(circuit);

describe('a circuit across the 180th meridian', () => {
  it('has the lap times of the script at a new track', () => {
    expect(analyzeScript(script).lapTimesMs).toEqual(THREE_LAP_TIMES_MS);
  });

  it('has a layout whose longitudes are within ±180°', () => {
    const longitudes = track.layout.referencePath.map(({ lon }) => lon);

    expect(measureMaxError(longitudes, 0)).toBeLessThanOrEqual(180);
  });

  it('has no delta to the same lap with a GPS offset', () => {
    const reference = analyzeScript(script, track).getTrace(1);

    const moved = analyzeScript({ ...script, gpsOffset: { eastM: 3, northM: 0 } }, track);

    expect(measureMaxError(compareLaps(reference, moved.getTrace(1)).deltaMs, 0)).toBeLessThan(20);
  });

  it('has sector path lengths of a third of the circuit', () => {
    const { sectors } = analyzeScript(script, track).laps[0]!.measurements;

    const lengthsM = sectors.map((sector) => sector!.pathLengthM);
    expect(measureMaxError(lengthsM, circuit.lengthM / 3)).toBeLessThan(1);
  });

  it('keeps the first lap of an export that begins between the line and the meridian', () => {
    const { recording, crossingTimesMs } = simulateSession({ ...script, sampleRateHz: 50 });

    const session = analyzeSamples(cropRecording(recording, crossingTimesMs[0]!, Infinity), track);

    expect(measureMaxError(session.lapTimesMs, THREE_LAP_TIMES_MS)).toBeLessThan(10);
  });

  it('is timed live', () => {
    const timer = new LiveLapTimer([track]);

    const timings = listSamples(simulateRecording(script)).map((sample) => timer.addSample(sample));

    expect(timings.at(-1)!.lastLap).toMatchObject({ number: 3, timeMs: THREE_LAP_TIMES_MS[2] });
  });
});

import type { Circuit } from './circuit';
import { ASHDOWN_PARK, VALLE_SERENA } from './circuits';
import type { LapChange } from './lapChanges';
import { createRandomSource, type RandomSource } from './random';
import type { LapScript, RecordingScript } from './simulateRecording';

export interface TrackDaySession {
  trackName: string;
  /** 0 for the first day. */
  dayIndex: number;
  minutesAfterMidnight: number;
  script: RecordingScript;
}

interface SessionPlan {
  circuit: Circuit;
  lapCount: number;
  /** Scales the driver's faults; 0 drives the circuit's standard lap. */
  faultScale: number;
  seed: number;
}

const MIN_BRAKING_ZONE_M = 30;
const FAULT_PROBABILITY = 0.75;

/** The driver repeats the same fault in the same corner, so the session raises tips. */
function createFaults(cornerIndex: number, faultIndex: number, scale: number): LapChange[] {
  const faults: LapChange[][] = [
    [{ kind: 'earlyBraking', cornerIndex, distanceM: 20 * scale }],
    [{ kind: 'lowExit', cornerIndex, fraction: 0.085 * scale }],
    [
      { kind: 'line', cornerIndex, addedLengthM: -2.5 * scale },
      { kind: 'lowMinSpeed', cornerIndex, fraction: 0.12 * scale },
    ],
    [{ kind: 'lowMinSpeed', cornerIndex, fraction: 0.09 * scale }],
  ];
  return faults[faultIndex] ?? [];
}

function createLap(circuit: Circuit, faultScale: number, random: RandomSource): LapScript {
  const brakingCornerIndices = circuit.corners.flatMap((corner, cornerIndex) =>
    corner.apexIndex - corner.brakeIndex >= MIN_BRAKING_ZONE_M ? [cornerIndex] : [],
  );
  const changes = brakingCornerIndices.flatMap((cornerIndex, index): LapChange[] => {
    const hasFault = index % 2 === 0 && random.drawUniform(0, 1) < FAULT_PROBABILITY;
    const scale = faultScale * random.drawUniform(0.75, 1.3);
    return [
      ...(hasFault ? createFaults(cornerIndex, index / 2, scale) : []),
      { kind: 'lowMinSpeed', cornerIndex, fraction: random.drawNormal(0.018) },
      { kind: 'line', cornerIndex, addedLengthM: random.drawNormal(0.4) },
    ];
  });
  return { changes };
}

/** A session with sensor noise, a slow first lap, one clean lap, and laps with recurring faults. */
export function createRealisticScript(plan: SessionPlan): RecordingScript {
  const { circuit, lapCount, faultScale, seed } = plan;
  const random = createRandomSource(seed);
  const cleanLapIndex = Math.floor(lapCount * 0.65);
  const laps = Array.from({ length: lapCount }, (_, lapIndex): LapScript => {
    const lap = createLap(circuit, faultScale * (lapIndex === cleanLapIndex ? 0.2 : 1), random);
    const lossMs = faultScale * (lapIndex === 0 ? 2200 : random.drawUniform(100, 500));
    const reachM = circuit.startStraightReachM;
    const range = { startM: reachM, endM: circuit.lengthM - reachM };
    return { changes: [...(lap.changes ?? []), { kind: 'timeLoss', range, lossMs }] };
  });
  return {
    circuit,
    laps,
    seed,
    positionNoiseM: 0.15,
    speedNoiseKmh: 0.15,
    accelerationNoiseG: 0.012,
    gpsOffset: { eastM: random.drawNormal(0.8), northM: random.drawNormal(0.8) },
  };
}

function createSession(dayIndex: number, hour: number, plan: SessionPlan): TrackDaySession {
  return {
    trackName: plan.circuit.name,
    dayIndex,
    minutesAfterMidnight: Math.round(hour * 60),
    script: createRealisticScript(plan),
  };
}

/** Five sessions of one bike over two days, oldest first. */
export function createTrackDaySessions(): TrackDaySession[] {
  return [
    createSession(0, 10.2, { circuit: VALLE_SERENA, lapCount: 5, faultScale: 1.3, seed: 11 }),
    createSession(0, 14.1, { circuit: VALLE_SERENA, lapCount: 6, faultScale: 1, seed: 12 }),
    createSession(1, 9.7, { circuit: ASHDOWN_PARK, lapCount: 5, faultScale: 1.4, seed: 13 }),
    createSession(1, 11.4, { circuit: ASHDOWN_PARK, lapCount: 6, faultScale: 1.15, seed: 14 }),
    createSession(1, 14.35, { circuit: ASHDOWN_PARK, lapCount: 8, faultScale: 1, seed: 15 }),
  ];
}

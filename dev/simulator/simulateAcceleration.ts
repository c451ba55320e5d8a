import { KMH_PER_METRE_PER_SECOND, STANDARD_GRAVITY } from '@/constants/units';
import type { Recording } from '@/types/recording';

import { sampleMotion, type MotionState, type SamplingOptions } from './sampling';

/** Speed changes linearly from the previous phase's end speed, or from rest. */
export interface SpeedPhase {
  durationMs: number;
  endSpeedKmh: number;
}

export interface AccelerationScript extends SamplingOptions {
  phases: SpeedPhase[];
}

const DRAG_STRIP_ORIGIN = { lat: 52.3012, lon: 17.2655 };
/** Not a multiple of a sample interval, so the launch falls between two samples. */
export const STANDSTILL_PHASE: SpeedPhase = { durationMs: 3017, endSpeedKmh: 0 };
const BRAKING_KMH_PER_S = 28;
const GEAR_CHANGE_MS = 150;
const GEAR_CHANGE_SPEEDS_KMH = [78, 122, 163, 200];
const SPEED_STEP_KMH = 2;

/** Drives north in a straight line. */
export function simulateAcceleration(script: AccelerationScript): Recording {
  function getState(elapsedMs: number): MotionState {
    let remainingS = elapsedMs / 1000;
    let speedMps = 0;
    let northM = 0;
    let acceleration = 0;
    for (const phase of script.phases) {
      const durationS = phase.durationMs / 1000;
      const stepS = Math.min(remainingS, durationS);
      acceleration = (phase.endSpeedKmh / KMH_PER_METRE_PER_SECOND - speedMps) / durationS;
      northM += speedMps * stepS + (acceleration * stepS ** 2) / 2;
      speedMps += acceleration * stepS;
      remainingS -= stepS;
      if (remainingS <= 0) break;
    }
    return { eastM: 0, northM, speedMps, gLong: acceleration / STANDARD_GRAVITY, gLat: 0 };
  }

  const durationMs = script.phases.reduce((sum, phase) => sum + phase.durationMs, 0);
  return sampleMotion({ origin: DRAG_STRIP_ORIGIN, durationMs, getState }, script);
}

function createRunPhases(launchPhases: SpeedPhase[]): SpeedPhase[] {
  const brakingMs = (1000 * launchPhases.at(-1)!.endSpeedKmh) / BRAKING_KMH_PER_S;
  const brakingPhase = { durationMs: brakingMs, endSpeedKmh: 0 };
  return [STANDSTILL_PHASE, ...launchPhases, brakingPhase, STANDSTILL_PHASE];
}

/** Standstill, constant acceleration that passes 100 km/h after `timeTo100Ms`, then a stop. */
export function createConstantRun(timeTo100Ms: number, topSpeedKmh = 270): SpeedPhase[] {
  const durationMs = (timeTo100Ms * topSpeedKmh) / 100;
  return createRunPhases([{ durationMs, endSpeedKmh: topSpeedKmh }]);
}

/** A run to 230 km/h with gear changes, and acceleration that falls from `launchG` with speed. */
export function createRealisticRun(launchG: number): SpeedPhase[] {
  const phases: SpeedPhase[] = [];
  let gearIndex = 0;
  for (let endSpeedKmh = SPEED_STEP_KMH; endSpeedKmh <= 230; endSpeedKmh += SPEED_STEP_KMH) {
    const accelerationG = launchG * (1 - (endSpeedKmh / 265) ** 2);
    const kmhPerS = accelerationG * STANDARD_GRAVITY * KMH_PER_METRE_PER_SECOND;
    phases.push({ durationMs: (1000 * SPEED_STEP_KMH) / kmhPerS, endSpeedKmh });
    if (endSpeedKmh >= (GEAR_CHANGE_SPEEDS_KMH[gearIndex] ?? Infinity)) {
      phases.push({ durationMs: GEAR_CHANGE_MS, endSpeedKmh });
      gearIndex++;
    }
  }
  return createRunPhases(phases);
}

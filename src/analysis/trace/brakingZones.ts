import { KMH_PER_METRE_PER_SECOND, STANDARD_GRAVITY } from '@/constants/units';
import type { Trace } from '@/types/analysis';

import { interpolateAtIndex } from './interpolateTrace';
import type { IndexRange } from './measurePeaks';

interface BrakingZone extends IndexRange {
  /** Null if the lap begins inside the zone. */
  brakePointM: number | null;
}

/** Deceleration is the slope of speed over this window, since G channels are noisy or absent. */
const HALF_WINDOW_MS = 200;
const MIN_DECELERATION_G = 0.1;
/** Tyre scrub and drag slow a vehicle by up to about this much without the brakes. */
const MIN_PEAK_DECELERATION_G = 0.2;
const MIN_SPEED_DROP_KMH = 5;
/** A drop this large is deliberate, however low the deceleration. */
const MIN_LIGHT_BRAKING_DROP_KMH = 15;
/** A shorter release of the brake does not end a zone. */
const MAX_RELEASE_MS = 200;
const G_PER_KMH_PER_MS = 1000 / KMH_PER_METRE_PER_SECOND / STANDARD_GRAVITY;

const zonesByTrace = new WeakMap<Trace, BrakingZone[]>();

function computeDecelerationG({ speedKmh, elapsedMs, sampleCount, timeMs }: Trace): number[] {
  const radius = Math.max(1, Math.round((HALF_WINDOW_MS * (sampleCount - 1)) / timeMs));
  const decelerationG: number[] = [];
  for (let index = 0; index < sampleCount; index++) {
    const before = index > radius ? index - radius : 0;
    const after = index + radius < sampleCount ? index + radius : sampleCount - 1;
    const dropKmh = speedKmh[before]! - speedKmh[after]!;
    decelerationG.push((G_PER_KMH_PER_MS * dropKmh) / (elapsedMs[after]! - elapsedMs[before]!));
  }
  return decelerationG;
}

function findDeceleratingRanges(trace: Trace, decelerationG: readonly number[]): IndexRange[] {
  const ranges: IndexRange[] = [];
  let range: IndexRange | undefined;
  for (let index = 0; index < trace.sampleCount; index++) {
    if (!(decelerationG[index]! >= MIN_DECELERATION_G)) continue;
    const isContinued =
      range !== undefined &&
      (range.last === index - 1 ||
        trace.elapsedMs[index]! - trace.elapsedMs[range.last]! <= MAX_RELEASE_MS);
    if (range && isContinued) {
      range.last = index;
    } else {
      range = { first: index, last: index };
      ranges.push(range);
    }
  }
  return ranges;
}

/**
 * The brake point is where deceleration first reaches half of the zone's peak. That is the onset
 * of a step seen through the centred window, and it excludes a lift before the braking.
 */
function createZone(
  trace: Trace,
  decelerationG: readonly number[],
  { first, last }: IndexRange,
): BrakingZone | null {
  const dropKmh = trace.speedKmh[first]! - trace.speedKmh[last]!;
  if (dropKmh < MIN_SPEED_DROP_KMH) return null;
  let peakG = 0;
  for (let index = first; index <= last; index++) {
    if (decelerationG[index]! > peakG) peakG = decelerationG[index]!;
  }
  if (peakG < MIN_PEAK_DECELERATION_G && dropKmh < MIN_LIGHT_BRAKING_DROP_KMH) return null;

  const onsetG = Math.max(peakG / 2, MIN_DECELERATION_G);
  let index = first;
  while (decelerationG[index]! < onsetG) index++;
  if (index === 0) return { first, last, brakePointM: null };
  const beforeG = decelerationG[index - 1]!;
  const onsetIndex = index - 1 + (onsetG - beforeG) / (decelerationG[index]! - beforeG);
  return { first, last, brakePointM: interpolateAtIndex(trace.distanceM, onsetIndex) };
}

function getBrakingZones(trace: Trace): BrakingZone[] {
  const cachedZones = zonesByTrace.get(trace);
  if (cachedZones) return cachedZones;
  const decelerationG = computeDecelerationG(trace);
  const zones = findDeceleratingRanges(trace, decelerationG).flatMap(
    (range) => createZone(trace, decelerationG, range) ?? [],
  );
  zonesByTrace.set(trace, zones);
  return zones;
}

export function findBrakingZoneAtIndex(trace: Trace, index: number): BrakingZone | undefined {
  return getBrakingZones(trace).find(({ first, last }) => first <= index && index <= last);
}

/**
 * Returns the zone that loses the most speed within `range`. A zone belongs to the range in which
 * it loses over half of its speed, so its brake point can lie before that range.
 */
export function findMainBrakingZone(trace: Trace, range: IndexRange): BrakingZone | null {
  const { speedKmh } = trace;
  let mainZone: BrakingZone | null = null;
  let mainDropKmh = 0;
  for (const zone of getBrakingZones(trace)) {
    if (zone.last <= range.first || zone.first >= range.last) continue;
    const dropKmh =
      speedKmh[Math.max(zone.first, range.first)]! - speedKmh[Math.min(zone.last, range.last)]!;
    if (dropKmh > mainDropKmh && dropKmh > (speedKmh[zone.first]! - speedKmh[zone.last]!) / 2) {
      mainZone = zone;
      mainDropKmh = dropKmh;
    }
  }
  return mainZone;
}

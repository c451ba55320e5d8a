import type { LapPair, LapSide } from '@/types/comparison';

export function createLapPair<Value>(getValue: (side: LapSide) => Value): LapPair<Value> {
  return { a: getValue('a'), b: getValue('b') };
}

export function getOtherSide(side: LapSide): LapSide {
  return side === 'a' ? 'b' : 'a';
}

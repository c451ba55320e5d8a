import type { InvalidReason } from '@/types/analysis';
import type { LapOption, LapPair } from '@/types/comparison';
import type { Session } from '@/types/session';

import { selectLapPair } from './selectLapPair';

/** An id is the session's id, a dash and the lap number. */
function createOption(
  id: string,
  timeMs: number,
  invalidReason: InvalidReason | null = null,
): LapOption {
  const [sessionId, number] = id.split('-');
  const session = { id: sessionId } as Session;
  return { id, number: Number(number), timeMs, invalidReason, isPersonalBest: false, session };
}

const CATALOG = {
  session: { id: 'today' },
  options: [
    createOption('today-1', 62_000),
    createOption('today-2', 61_000),
    createOption('today-3', 46_000, 'offTrack'),
    createOption('earlier-1', 60_000),
  ],
  referenceLapId: 'earlier-1' as string | null,
  previousBestLapId: null as string | null,
};

function selectIds(changes: Partial<typeof CATALOG>, requestedIds: Partial<LapPair<string>> = {}) {
  const pair = selectLapPair({ ...CATALOG, ...changes }, requestedIds);
  return pair && [pair.a.id, pair.b.id];
}

it("pairs the personal best with the session's best valid lap", () => {
  expect(selectIds({})).toEqual(['earlier-1', 'today-2']);
});

it('pairs the personal best with the selected lap, also an invalid one', () => {
  expect(selectIds({}, { b: 'today-3' })).toEqual(['earlier-1', 'today-3']);
});

it('pairs a new personal best with the one that it beat', () => {
  expect(selectIds({ referenceLapId: 'today-2', previousBestLapId: 'earlier-1' })).toEqual([
    'today-2',
    'earlier-1',
  ]);
});

it("pairs a first personal best with the session's next fastest lap", () => {
  expect(selectIds({ referenceLapId: 'today-2' })).toEqual(['today-2', 'today-1']);
});

it('never pairs a lap with itself', () => {
  expect(selectIds({}, { a: 'today-2', b: 'today-2' })).toEqual(['today-2', 'today-1']);
});

it('replaces a lap that has been deleted', () => {
  expect(selectIds({}, { a: 'deleted-1', b: 'today-1' })).toEqual(['earlier-1', 'today-1']);
});

it('pairs two invalid laps when there are no others', () => {
  const options = [
    createOption('today-1', 18_000, 'gpsGap'),
    createOption('today-2', 19_000, 'gpsGap'),
  ];

  expect(selectIds({ options, referenceLapId: null })).toEqual(['today-1', 'today-2']);
});

it('gives no pair for one lap', () => {
  expect(selectIds({ options: [createOption('today-1', 60_000)] })).toBeNull();
});

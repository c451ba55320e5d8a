import type { Recording, Sample } from '@/types/recording';
import { createRecording, listSamples } from '@/utils/recording';

import type { PathPoint } from '../simulator/path';
import { convertToGeoPoint } from '../simulator/sampling';

/** `editSample` returns the samples that replace one sample; none removes it. */
export function editSamples(
  recording: Recording,
  editSample: (sample: Sample, index: number) => Sample | Sample[],
): Recording {
  return createRecording(listSamples(recording).flatMap(editSample), recording.channels);
}

/** Keeps the samples whose `t` is from `startMs` to `endMs`. */
export function cropRecording(recording: Recording, startMs: number, endMs: number): Recording {
  return editSamples(recording, (sample) =>
    sample.t >= startMs && sample.t <= endMs ? sample : [],
  );
}

export function moveSample(sample: Sample, shift: PathPoint): Sample {
  return { ...sample, ...convertToGeoPoint(sample, shift) };
}

/** Plays the recordings one after another on one clock, `pauseMs` apart. */
export function joinRecordings(recordings: readonly Recording[], pauseMs = 50): Recording {
  let startMs = 0;
  const samples = recordings.flatMap((recording) => {
    const shiftMs = startMs - recording.t[0]!;
    startMs = recording.t.at(-1)! + shiftMs + pauseMs;
    return listSamples(recording).map((sample) => ({ ...sample, t: sample.t + shiftMs }));
  });
  return createRecording(samples);
}

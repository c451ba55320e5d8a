import type { ChannelPresence, Recording, Sample } from '@/types/recording';

export const ALL_CHANNELS: ChannelPresence = { hasLean: true, hasGForces: true, hasHdop: true };

/** Returns a recording of `sampleCount` zeroed samples. */
export function allocateRecording(sampleCount: number, channels: ChannelPresence): Recording {
  return {
    sampleCount,
    channels,
    t: new Uint32Array(sampleCount),
    lat: new Float64Array(sampleCount),
    lon: new Float64Array(sampleCount),
    speedKmh: new Float32Array(sampleCount),
    leanDeg: new Float32Array(sampleCount),
    gLong: new Float32Array(sampleCount),
    gLat: new Float32Array(sampleCount),
    hdop: new Float32Array(sampleCount),
  };
}

export function setSample(recording: Recording, index: number, sample: Sample): void {
  recording.t[index] = sample.t;
  recording.lat[index] = sample.lat;
  recording.lon[index] = sample.lon;
  recording.speedKmh[index] = sample.speedKmh;
  recording.leanDeg[index] = sample.leanDeg;
  recording.gLong[index] = sample.gLong;
  recording.gLat[index] = sample.gLat;
  recording.hdop[index] = sample.hdop;
}

export function getSample(recording: Recording, index: number): Sample {
  return {
    t: recording.t[index]!,
    lat: recording.lat[index]!,
    lon: recording.lon[index]!,
    speedKmh: recording.speedKmh[index]!,
    leanDeg: recording.leanDeg[index]!,
    gLong: recording.gLong[index]!,
    gLat: recording.gLat[index]!,
    hdop: recording.hdop[index]!,
  };
}

export function createRecording(samples: readonly Sample[], channels = ALL_CHANNELS): Recording {
  const recording = allocateRecording(samples.length, channels);
  samples.forEach((sample, index) => setSample(recording, index, sample));
  return recording;
}

export function listSamples(recording: Recording): Sample[] {
  return Array.from({ length: recording.sampleCount }, (_, index) => getSample(recording, index));
}

/** Returns a view of the samples from `startIndex` up to, and excluding, `endIndex`. */
export function sliceRecording(
  recording: Recording,
  startIndex: number,
  endIndex: number,
): Recording {
  const t = recording.t.subarray(startIndex, endIndex);
  return {
    sampleCount: t.length,
    channels: recording.channels,
    t,
    lat: recording.lat.subarray(startIndex, endIndex),
    lon: recording.lon.subarray(startIndex, endIndex),
    speedKmh: recording.speedKmh.subarray(startIndex, endIndex),
    leanDeg: recording.leanDeg.subarray(startIndex, endIndex),
    gLong: recording.gLong.subarray(startIndex, endIndex),
    gLat: recording.gLat.subarray(startIndex, endIndex),
    hdop: recording.hdop.subarray(startIndex, endIndex),
  };
}

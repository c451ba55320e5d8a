import { formatSampleLine } from '@dev/simulator/loggerLines';

import type { Recording } from '@/types/recording';
import { listSamples } from '@/utils/recording';

import type { AppDriver } from './AppDriver';

/** The logger sends only what the tour gives it, without delay. */
export const MANUAL_STREAM = { streamsAtRest: false, bandwidthBytesPerS: 1e9 };
const REPEAT_INTERVAL_MS = 200;

declare global {
  var repeatTimer: ReturnType<typeof setInterval> | undefined;
}

/** Sends the samples from `fromMs` up to `toMs`, then repeats the last so that the screen holds. */
async function streamSamples(app: AppDriver, recording: Recording, fromMs: number, toMs: number) {
  const lines = listSamples(recording)
    .filter(({ t }) => t >= fromMs && t < toMs)
    .map((sample) => formatSampleLine(sample));
  await app.page.evaluate(
    ({ text, lastLine, intervalMs }) => {
      const { sendText } = globalThis.kerblineDev.logger;
      clearInterval(globalThis.repeatTimer);
      sendText(text);
      globalThis.repeatTimer = setInterval(() => sendText(lastLine), intervalMs);
    },
    { text: lines.join(''), lastLine: lines.at(-1)!, intervalMs: REPEAT_INTERVAL_MS },
  );
}

/** Returns a function that streams `recording` on, up to a given `t`. */
export function createPlayer(app: AppDriver, recording: Recording) {
  let positionMs = 0;
  return async function playUntil(timeMs: number) {
    await streamSamples(app, recording, positionMs, timeMs);
    positionMs = timeMs;
  };
}

import { simulateRecording } from '@dev/simulator/simulateRecording';
import { createTestBundle } from '@dev/testing/createTestBundle';
import { strToU8 } from 'fflate';

import { runToCompletion } from '@/utils/steps';

import { decodeLapFile } from './lapFile';

const [LAP] = createTestBundle(simulateRecording({ laps: [{}] })).session.laps;
const LINE = `${JSON.stringify(LAP)}\n`;

it('yields after every lap', () => {
  expect([...decodeLapFile(strToU8(LINE.repeat(100)))]).toHaveLength(100);
});

it.each([
  ['a line over 128 KiB', () => ' '.repeat(128 * 1024) + LINE],
  ['more than 5,000 laps', () => LINE.repeat(5001)],
])('refuses %s', (_fault, createText) => {
  expect(() => runToCompletion(decodeLapFile(strToU8(createText())))).toThrow(
    expect.objectContaining({ code: 'bundleTooLarge' }),
  );
});

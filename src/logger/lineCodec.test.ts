import { formatSampleLine } from '@dev/simulator/loggerLines';
import { createRunSamples } from '@dev/testing/storedSessions';
import fc from 'fast-check';

import { createLineDecoder, encodeAscii, MAX_LINE_BYTES } from './lineCodec';
import { parseLoggerLine } from './messages';

function decodeLines(bytes: Uint8Array, pieceBytes: number): string[] {
  const lines: string[] = [];
  const decodeBytes = createLineDecoder((line) => lines.push(line));
  for (let offset = 0; offset < bytes.length; offset += pieceBytes) {
    decodeBytes(bytes.subarray(offset, offset + pieceBytes));
  }
  return lines;
}

describe('createLineDecoder', () => {
  it.each([1, 20, 182, 244])(
    'loses only the first partial line of a stream in pieces of %i bytes',
    (pieceBytes) => {
      const samples = createRunSamples(0, 2000);
      const stream = samples.map((sample) => formatSampleLine(sample)).join('');

      const messages = decodeLines(encodeAscii(stream.slice(30)), pieceBytes).map(parseLoggerLine);

      expect(messages[0]).toBeNull();
      expect(messages.slice(1)).toEqual(
        samples.slice(1).map((sample) => ({
          type: 'sample',
          sample: { ...sample, lat: expect.closeTo(sample.lat, 7) },
          batteryPct: 82,
        })),
      );
    },
  );

  it('keeps a line of exactly the maximum length', () => {
    const line = 'x'.repeat(MAX_LINE_BYTES);

    expect(decodeLines(encodeAscii(`${line}\n`), 244)).toEqual([line]);
  });

  it.each([244, 100_000])('drops an overlong line in pieces of %i bytes', (pieceBytes) => {
    const stream = `first\n${'x'.repeat(MAX_LINE_BYTES + 1)}\nlast\n`;

    expect(decodeLines(encodeAscii(stream), pieceBytes)).toEqual(['first', 'last']);
  });

  it('decodes a sample after any bytes and a line feed', () => {
    const sampleLine = encodeAscii(`\n${formatSampleLine(createRunSamples(0, 50)[0]!)}`);
    const property = fc.property(
      fc.uint8Array({ maxLength: 600 }),
      fc.integer({ min: 1, max: 244 }),
      (noise, pieceBytes) => {
        const lines = decodeLines(Uint8Array.of(...noise, ...sampleLine), pieceBytes);
        expect(lines.map(parseLoggerLine).at(-1)?.type).toBe('sample');
      },
    );

    fc.assert(property, { seed: 1 });
  });
});

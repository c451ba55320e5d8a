import { parseLoggerLine } from './messages';

const SAMPLE = { t: 50, lat: 1, lon: 2, spd: 3, lean: 4, gx: 0.5, gy: 0.6, hdop: 0.7, bat: 80 };

function parseMessage(message: object): ReturnType<typeof parseLoggerLine> {
  return parseLoggerLine(JSON.stringify(message));
}

describe('parseLoggerLine', () => {
  it('maps the keys of a sample to its channels', () => {
    expect(parseMessage(SAMPLE)).toEqual({
      type: 'sample',
      sample: { t: 50, lat: 1, lon: 2, speedKmh: 3, leanDeg: 4, gLong: 0.5, gLat: 0.6, hdop: 0.7 },
      batteryPct: 80,
    });
  });

  it("accepts a status with only the specification's keys", () => {
    const status = { serial: 'KL-1', fw: '1.0.0', bat: 50, fix: '2d', sats: 4, storePct: 7 };

    expect(parseMessage(status)).toMatchObject({
      status: { gpsFix: '2d', bootId: null, recordingSid: null, isFirmwareConfirmed: true },
    });
  });

  it("accepts a chunk with only the specification's keys", () => {
    const chunk = { sid: 1, seq: 1, last: true, payload: 'AAAA' };

    expect(parseMessage(chunk)).toEqual({ type: 'chunk', chunk });
  });

  it('wraps a time that exceeds 32 bits', () => {
    expect(parseMessage({ ...SAMPLE, t: 400 * 2 ** 32 + 50 })).toEqual(parseMessage(SAMPLE));
  });

  it('ignores unknown keys', () => {
    expect(parseMessage({ ...SAMPLE, altitude: 12, seq: 9 })).toEqual(parseMessage(SAMPLE));
  });

  it('accepts a carriage return before the line feed', () => {
    expect(parseLoggerLine(`${JSON.stringify(SAMPLE)}\r`)?.type).toBe('sample');
  });

  it.each([
    ['truncated JSON', '{"t":12,"lat":'],
    ['null', 'null'],
    ['a number', '42'],
    ['an array', '[1,2]'],
    ['an unknown message', '{"temperature":21}'],
    ['a sample with a missing key', JSON.stringify({ ...SAMPLE, lat: undefined })],
    ['a sample with text for a number', JSON.stringify({ ...SAMPLE, spd: 'fast' })],
    ['a sample with a negative time', JSON.stringify({ ...SAMPLE, t: -1 })],
    ['a sample with an infinite value', JSON.stringify(SAMPLE).replace('"lat":1', '"lat":1e999')],
    ['a chunk with seq 0', '{"sid":1,"seq":0,"last":false,"payload":""}'],
  ])('drops %s', (_description, line) => {
    expect(parseLoggerLine(line)).toBeNull();
  });
});

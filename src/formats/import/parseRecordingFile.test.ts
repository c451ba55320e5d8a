import fc from 'fast-check';

import { simulateRecording } from '@dev/simulator/simulateRecording';
import { getImportFailure, parseText } from '@dev/testing/parseText';
import { formatRaceBoxCsv } from '@dev/testing/recordingFiles';

import { assertImportSize } from './importError';

const source = simulateRecording({ laps: [{}] });
const CSV_TEXT = formatRaceBoxCsv(source);
const HEADER_LINE_COUNT = 4;

function editRows(editCells: (cells: string[], rowIndex: number) => void): string {
  const lines = CSV_TEXT.trimEnd().split('\n');
  const rows = lines.splice(HEADER_LINE_COUNT).map((line, rowIndex) => {
    const cells = line.split(',');
    editCells(cells, rowIndex);
    return cells.join(',');
  });
  return [...lines, ...rows].join('\n');
}

describe('a re-saved file', () => {
  it.each<[string, (text: string) => string]>([
    ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
    ['CR', (text) => text.replaceAll('\n', '\r')],
    ['a byte order mark', (text) => `\ufeff${text}`],
    ['an upper-case header', (text) => text.replace(/^Record.*/m, (line) => line.toUpperCase())],
    ['blank rows', (text) => text.replaceAll('\n', '\n\n,,,\n')],
    ['title rows', (text) => `Saturday, second run\nLatitude and speed\n\n${text}`],
    ['a footer', (text) => `${text}Total,,,,,118.2\n`],
    ['a repeated header', (text) => text + /^Record.*/m.exec(text)![0]],
    ['tabs', (text) => text.replaceAll(',', '\t')],
    ['quoted cells', (text) => text.replace(/[^,\n]+/g, '"$&"')],
    ['spaces after commas', (text) => text.replaceAll(',', ', ')],
    ['semicolons and decimal commas', (text) => text.replaceAll(',', ';').replaceAll('.', ',')],
  ])('gives the same recording with %s', (_change, changeText) => {
    expect(parseText(changeText(CSV_TEXT))).toEqual(parseText(CSV_TEXT));
  });
});

describe('a damaged file', () => {
  it('loses only the last row when it is cut off', () => {
    const imported = parseText(CSV_TEXT.slice(0, -22));

    expect(imported.recording.sampleCount).toBe(source.sampleCount - 1);
  });

  it('leaves out and counts a single unreadable row', () => {
    const imported = parseText(
      editRows((cells, rowIndex) => {
        if (rowIndex === 900) cells[5] = '#VALUE!';
      }),
    );

    expect(imported.invalidRowCount).toBe(1);
    expect(imported.recording.sampleCount).toBe(source.sampleCount - 1);
  });

  it('leaves out the rows before the first GPS fix', () => {
    const text = editRows((cells, rowIndex) => {
      if (rowIndex < 10) cells.splice(2, 2, '0', '0');
    });

    expect(parseText(text).recording.sampleCount).toBe(source.sampleCount - 10);
  });

  it('is read or refused with a reason, whatever text is inserted', () => {
    const text = CSV_TEXT.slice(0, 2000);
    fc.assert(
      fc.property(fc.nat(text.length), fc.string(), (offset, insertedText) => {
        const damagedText = text.slice(0, offset) + insertedText + text.slice(offset);

        expect(() => getImportFailure(damagedText)).not.toThrow();
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('a refused file', () => {
  it.each([
    ['', 'emptyFile'],
    ['\ufeff\r\n \r\n', 'emptyFile'],
    ['name,email\nAda,ada@example.com\n', 'unknownFormat'],
    ['GPS Time,Longitude,Latitude,Bearing\n1,8,50,0\n', 'unknownFormat'],
    ['<gpx><trkpt lat="50" lon="8"/></gpx>', 'unknownFormat'],
    ['Record,Time,Latitude,Longitude,Speed\n', 'noSamples'],
  ])('%j has the reason %s', (text, code) => {
    expect(getImportFailure(text)).toEqual({ code });
  });

  it.each(['', 'unknown'])('%j names the supported formats', (text) => {
    expect(() => parseText(text)).toThrow(/VBO.*RaceBox, RaceChrono, TrackAddict and Kerbline/);
  });

  it('names a missing column', () => {
    const failure = getImportFailure('Record,Time,Latitude,Speed\n1,0,50,0\n');

    expect(failure).toEqual({ code: 'missingColumn', field: 'lon' });
  });

  it('names the first line and value when many rows are unreadable', () => {
    const text = editRows((cells, rowIndex) => {
      if (rowIndex >= 1000) cells[2] = '50.123.456';
    });

    expect(getImportFailure(text)).toEqual({
      code: 'invalidValue',
      lineNumber: HEADER_LINE_COUNT + 1001,
      value: '50.123.456',
    });
  });

  it('has unquoted decimal commas between commas', () => {
    expect(getImportFailure(CSV_TEXT.replaceAll('.', ','))?.code).toBe('invalidValue');
  });

  it('has times that were rounded to whole seconds', () => {
    const text = CSV_TEXT.replace(/\.\d{3}Z/g, 'Z');

    expect(getImportFailure(text)).toEqual({ code: 'unorderedTimes' });
  });

  it('has positions in another unit than degrees', () => {
    const text = editRows((cells) => {
      cells.splice(2, 2, String(Number(cells[2]) / 60), String(Number(cells[3]) / 60));
    });

    expect(getImportFailure(text)).toEqual({ code: 'speedMismatch' });
  });

  it('is over 100 MB', () => {
    expect(() => assertImportSize(100_000_000)).not.toThrow();
    expect(() => assertImportSize(100_000_001)).toThrow('101 MB exceeds the limit of 100 MB');
  });
});

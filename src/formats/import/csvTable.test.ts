import { KMH_PER_MPH } from '@/constants/units';
import { simulateRecording } from '@dev/simulator/simulateRecording';
import { measureMaxError } from '@dev/testing/analysisFixtures';
import { parseText } from '@dev/testing/parseText';
import {
  FILE_START_TIME_MS,
  formatPosition,
  formatRaceBoxCsv,
  formatRecordingLines,
} from '@dev/testing/recordingFiles';

const source = simulateRecording({ laps: [{}], isLeaning: true });

describe('RaceBox CSV', () => {
  it('reads the track name and the date of the first row', () => {
    expect(parseText(formatRaceBoxCsv(source, 'Tor Poznań'))).toMatchObject({
      format: 'raceBox',
      trackName: 'Tor Poznań',
      startedAtMs: FILE_START_TIME_MS,
      invalidRowCount: 0,
    });
  });

  it('reads every position', () => {
    const { recording } = parseText(formatRaceBoxCsv(source));

    expect(measureMaxError(recording.lat, source.lat)).toBeLessThan(1e-7);
    expect(measureMaxError(recording.lon, source.lon)).toBeLessThan(1e-7);
  });

  it('has no lean channel without a lean column', () => {
    expect(parseText(formatRaceBoxCsv(source)).recording.channels.hasLean).toBe(false);
  });

  it.each([
    ['km/h', 1],
    ['mph', KMH_PER_MPH],
    ['m/s', 3.6],
  ])('finds from the positions that a speed without a unit is in %s', (_unit, kmhPerUnit) => {
    const text = formatRecordingLines(
      source,
      ['Record,Time,Latitude,Longitude,Speed'],
      (sample) =>
        `1,${sample.t / 1000},${formatPosition(sample)},${(sample.speedKmh / kmhPerUnit).toFixed(3)}`,
    );

    expect(measureMaxError(parseText(text).recording.speedKmh, source.speedKmh)).toBeLessThan(0.01);
  });

  it('has no date with elapsed times and no header block', () => {
    const text = 'Record,Time,Latitude,Longitude,KPH\n1,0.000,50,8,0\n2,0.040,50,8,0\n';

    expect(parseText(text).startedAtMs).toBeNull();
  });

  it('dates elapsed times by the header block', () => {
    const text = [
      'Date UTC,2025-06-14T12:00:00+00:00',
      'Lap 1, 90.000, sectors, 30.000,60.000',
      'Record,Time,Latitude,Longitude,KPH',
      '1,2.000,50,8,0',
      '2,2.040,50,8,0',
    ].join('\n');

    expect(parseText(text).startedAtMs).toBe(FILE_START_TIME_MS + 2000);
  });

  it('reads Unix milliseconds', () => {
    const text = `Time,Latitude,Longitude,Speed,GForceX\n${FILE_START_TIME_MS},50,8,0,0\n${FILE_START_TIME_MS + 40},50,8,0,0`;

    expect([...parseText(text).recording.t]).toEqual([0, 40]);
  });
});

describe('RaceChrono CSV', () => {
  const VERSION_3_HEADER = [
    'This file is created using RaceChrono Pro v9.1.3 ( http://racechrono.com/ ).',
    'Track name,"Spa, Grand Prix"',
    'Note,"Two\nlines"',
    '',
    'timestamp,fragment_id,speed,bearing,device_update_rate,latitude,longitude,speed',
    'unix time,,m/s,deg,Hz,deg,deg,m/s',
    ',,200: obd,100: gps,100: gps,100: gps,100: gps,100: gps',
  ];

  it('takes the GPS speed among the columns named speed in version 3', () => {
    const rows = ['1749902400,0,7,0,10,50,8,20', '1749902400.1,0,7,0,10,50.000018,8,20'];

    const imported = parseText([...VERSION_3_HEADER, ...rows].join('\n'));

    expect([...imported.recording.speedKmh]).toEqual([72, 72]);
    expect(imported).toMatchObject({
      format: 'raceChrono',
      trackName: 'Spa, Grand Prix',
      startedAtMs: FILE_START_TIME_MS,
    });
  });

  it('leaves out the rows that are interpolated between fixes', () => {
    const rows = [0, 30, 70, 100, 101, 160, 200].map(
      (timeMs) => `${1749902400 + timeMs / 1000},0,7,0,10,${50 + timeMs * 1.8e-7},8,20`,
    );

    const { recording } = parseText([...VERSION_3_HEADER, ...rows].join('\n'));

    expect([...recording.t]).toEqual([0, 100, 200]);
  });

  it('keeps each row with a new heading, also when the stated rate is too high', () => {
    const rows = [
      [0, 10],
      [910, 10],
      [1000, 11],
      [1500, 11],
    ].map(
      ([timeMs, heading]) =>
        `${1749902400 + timeMs! / 1000},0,7,${heading},1.1,${50 + timeMs! * 1.8e-7},8,20`,
    );

    const { recording } = parseText([...VERSION_3_HEADER, ...rows].join('\n'));

    expect([...recording.t]).toEqual([0, 910, 1000]);
  });

  it('does not count the rows after the last fix as invalid', () => {
    const rows = [
      '1749902400,0,0,0,10,50,8,0',
      '1749902400.1,0,0,0,10,50,8,0',
      '1749902400.2,0,0,,,50,8,',
    ];

    expect(parseText([...VERSION_3_HEADER, ...rows].join('\n')).invalidRowCount).toBe(0);
  });

  it('dates version 1 by its creation day and its time of day', () => {
    const text = [
      'Created,14/06/2025,11:59',
      'Lap #,Timestamp (s),Latitude (deg),Longitude (deg),Speed (m/s),Trap name',
      'N/A,43200.000,50,8,0,',
      'N/A,43201.000,50,8,0,',
    ].join('\n');

    expect(parseText(text).startedAtMs).toBe(FILE_START_TIME_MS);
  });

  it('leaves out the rows that repeat a fix in version 2', () => {
    const text = [
      'Time (s),Session fragment #,Speed (m/s) *obd,Speed (m/s),Latitude (deg),Longitude (deg)',
      '1749902400.00,0,7,20,50,8',
      '1749902400.05,0,8,20,50,8',
      '1749902400.10,0,9,20,50.000018,8',
    ].join('\n');

    const { recording } = parseText(text);

    expect([...recording.t]).toEqual([0, 100]);
    expect([...recording.speedKmh]).toEqual([72, 72]);
  });
});

describe('TrackAddict CSV', () => {
  const text = [
    '# RaceRender Data: TrackAddict 4.8.2 on iOS (Mode: 0)',
    '# OBD Mode: BLE; ID: ""',
    '"Time","UTC Time","Lap","GPS_Update","Latitude","Longitude","Speed (MPH)"',
    '0.000,1749902400.000,0,1,50.0000,8,50',
    '0.500,1749902400.500,0,0,50.0001,8,50',
    '# Lap 0: 00:00:00.750',
    '# Start Point: 50.000100, 8.000000  @ 0.00 deg',
    '1.003,1749902401.003,1,1,50.0002,8,50',
    '# Session End',
  ].join('\n');

  it('reads only the rows with a GPS update', () => {
    expect([...parseText(text).recording.t]).toEqual([0, 1003]);
  });

  it('does not count comment lines as invalid rows', () => {
    expect(parseText(text).invalidRowCount).toBe(0);
  });

  it('reads segment mode, whose rows lack the prediction columns of its header', () => {
    const segmentText = [
      'Time,Lap,Predicted Lap Time,Predicted vs Best Lap,GPS_Update,GPS_Delay,Latitude,Longitude,Speed (Km/h)',
      '0.000,0,1,0.000,50.0000,8,80',
      '1.000,0,1,0.000,50.0002,8,80',
    ].join('\n');

    expect([...parseText(segmentText).recording.lat]).toEqual([50, 50.0002]);
  });

  it('takes the date from the UTC column', () => {
    expect(parseText(text).startedAtMs).toBe(FILE_START_TIME_MS);
  });

  it('converts the unit that the header names', () => {
    expect(parseText(text).recording.speedKmh[0]).toBeCloseTo(80.467, 3);
  });
});

import { useTranslation } from 'react-i18next';

import { useMetricDisplay, type MetricDisplay } from '@/components/chart/useMetricDisplay';
import { NO_VALUE } from '@/components/common/Stat';
import { useFormatters } from '@/hooks/useFormatters';
import type { Peaks, RangeMeasurement } from '@/types/analysis';
import type { ComparedSegment, Comparison, LapPair } from '@/types/comparison';
import { createLapPair } from '@/utils/lapPair';

import { listComparedChannels } from '../comparedChannels';

export interface TableRow {
  name: string;
  values: LapPair<string>;
  difference: string;
  /** Positive where B is worse. Null where more is neither better nor worse, as with lean. */
  loss: number | null;
}

interface TableRowFactories {
  createSegmentRows(segment: ComparedSegment): TableRow[];
  createLapRows(): TableRow[];
}

type Values = LapPair<number | null | undefined>;

function createMetricRow(name: string, display: MetricDisplay, values: Values): TableRow {
  const { a, b } = createLapPair((side) => display.roundValue(values[side] ?? NaN));
  return {
    name,
    values: { a: display.formatValue(a), b: display.formatValue(b) },
    difference: display.formatDifference(b - a),
    loss: null,
  };
}

export function useTableRows(comparison: Comparison): TableRowFactories {
  const { t } = useTranslation();
  const { formatLapTime, formatDelta } = useFormatters();
  const speed = useMetricDisplay('speedKmh');
  const lean = useMetricDisplay('leanDeg');
  const gForce = useMetricDisplay('gLat');
  const channels = listComparedChannels(comparison);
  const hasLean = channels.includes('leanDeg');
  const hasGForces = channels.includes('gLat');

  function createTimeRow(name: string, { a, b }: LapPair<number | null>): TableRow {
    const deltaMs = a === null || b === null ? null : b - a;
    return {
      name,
      values: {
        a: a === null ? NO_VALUE : formatLapTime(a),
        b: b === null ? NO_VALUE : formatLapTime(b),
      },
      difference: deltaMs === null ? NO_VALUE : formatDelta(deltaMs),
      loss: deltaMs,
    };
  }

  function createSpeedRow(name: string, values: Values): TableRow {
    return {
      ...createMetricRow(t('compare.table.withUnit', { name, unit: speed.unit }), speed, values),
      loss: speed.roundValue(values.a ?? NaN) - speed.roundValue(values.b ?? NaN),
    };
  }

  function createGForceRow(name: string, values: Values): TableRow {
    return createMetricRow(
      t('compare.table.withUnit', { name, unit: gForce.unit }),
      gForce,
      values,
    );
  }

  function createSegmentRows({ timesMs, measurements }: ComparedSegment): TableRow[] {
    const timeRow = createTimeRow(t('sessions.sector.time'), timesMs);
    if (!comparison.isDetailed) return [timeRow];
    function getValues(field: keyof RangeMeasurement): Values {
      return createLapPair((side) => measurements[side]?.[field]);
    }
    return [
      timeRow,
      ...(['entryKmh', 'minKmh', 'exitKmh'] as const).map((field) =>
        createSpeedRow(t(`sessions.sector.${field}`), getValues(field)),
      ),
      hasLean && createMetricRow(t('sessions.peaks.maxLean'), lean, getValues('maxLeanDeg')),
      hasGForces && createMetricRow(t('compare.table.peakG'), gForce, getValues('peakG')),
    ].filter((row) => row !== false);
  }

  function createLapRows(): TableRow[] {
    const { laps, isDetailed } = comparison;
    const timeRow = createTimeRow(t('sessions.sector.time'), {
      a: laps.a.timeMs,
      b: laps.b.timeMs,
    });
    if (!isDetailed) return [timeRow];
    function getValues(field: keyof Peaks): Values {
      return createLapPair((side) => laps[side].measurements.peaks[field]);
    }
    return [
      timeRow,
      createSpeedRow(t('sessions.peaks.topSpeed'), getValues('topSpeedKmh')),
      hasLean && createMetricRow(t('sessions.peaks.maxLean'), lean, getValues('maxLeanDeg')),
      hasGForces && createGForceRow(t('sessions.peaks.lateral'), getValues('peakLateralG')),
      hasGForces && createGForceRow(t('sessions.peaks.braking'), getValues('peakBrakingG')),
      hasGForces && createGForceRow(t('chart.metric.gLong'), getValues('peakAccelerationG')),
    ].filter((row) => row !== false);
  }

  return { createSegmentRows, createLapRows };
}

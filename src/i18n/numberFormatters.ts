export interface NumberFormatters {
  /** "1,234.5"; a negative value has a typographic minus. */
  formatNumber(value: number, fractionDigits?: number): string;
  /** "+3" or "−3"; a value that rounds to zero has no sign. */
  formatSigned(value: number, fractionDigits?: number): string;
  /** "55.604" or "2:01.920". */
  formatLapTime(timeMs: number, fractionDigits?: number): string;
  /** "0:33.4": a running time, always with minutes. */
  formatClockTime(timeMs: number, fractionDigits?: number): string;
  /** "+0.300". */
  formatDelta(deltaMs: number, fractionDigits?: number): string;
  /** "+0.300 s". */
  formatDeltaSeconds(deltaMs: number, fractionDigits?: number): string;
  /** "0.41 s". */
  formatSeconds(timeMs: number, fractionDigits?: number): string;
  /** "45 s", "20 min" or "1 h 5 min". */
  formatDuration(durationS: number): string;
  /** "47°". */
  formatAngle(angleDeg: number): string;
  /** "1.12 g". */
  formatGForce(gForce: number): string;
  /** "82%" for 82. */
  formatPercent(percent: number): string;
  /** "308 kB" or "1.2 MB". */
  formatBytes(sizeBytes: number): string;
}

const MINUS_SIGN = '−';

/** Joins a value and its unit with a no-break space. */
export function appendUnit(value: string, unit: string): string {
  return `${value}\u00a0${unit}`;
}

export function createNumberFormatters(locale: string): NumberFormatters {
  // Constructing an Intl.NumberFormat takes far longer than using one.
  const formatsByFractionDigits = [0, 1, 2, 3].map(
    (digits) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );

  function formatWithSign(value: number, fractionDigits: number, plusSign: string): string {
    const scale = 10 ** fractionDigits;
    const magnitude = Math.round(Math.abs(value) * scale) / scale;
    const digits = formatsByFractionDigits[fractionDigits]!.format(magnitude);
    if (magnitude === 0) return digits;
    return (value < 0 ? MINUS_SIGN : plusSign) + digits;
  }

  function formatNumber(value: number, fractionDigits = 0): string {
    return formatWithSign(value, fractionDigits, '');
  }

  function formatSigned(value: number, fractionDigits = 0): string {
    return formatWithSign(value, fractionDigits, '+');
  }

  function formatClockTime(timeMs: number, fractionDigits = 1): string {
    const roundedMs = roundTime(timeMs, fractionDigits);
    const seconds = (roundedMs % 60_000) / 1000;
    const padding = seconds < 10 ? '0' : '';
    return `${Math.floor(roundedMs / 60_000)}:${padding}${formatNumber(seconds, fractionDigits)}`;
  }

  function formatDuration(durationS: number): string {
    if (Math.round(durationS) < 60) return appendUnit(formatNumber(durationS), 's');
    const totalMinutes = Math.round(durationS / 60);
    const minutes = appendUnit(formatNumber(totalMinutes % 60), 'min');
    const hours = appendUnit(formatNumber(Math.floor(totalMinutes / 60)), 'h');
    return totalMinutes < 60 ? minutes : `${hours} ${minutes}`;
  }

  return {
    formatNumber,
    formatSigned,
    formatClockTime,
    formatDuration,
    formatLapTime: (timeMs, fractionDigits = 3) =>
      roundTime(timeMs, fractionDigits) < 60_000
        ? formatNumber(timeMs / 1000, fractionDigits)
        : formatClockTime(timeMs, fractionDigits),
    formatDelta: (deltaMs, fractionDigits = 3) => formatSigned(deltaMs / 1000, fractionDigits),
    formatDeltaSeconds: (deltaMs, fractionDigits = 3) =>
      appendUnit(formatSigned(deltaMs / 1000, fractionDigits), 's'),
    formatSeconds: (timeMs, fractionDigits = 2) =>
      appendUnit(formatNumber(timeMs / 1000, fractionDigits), 's'),
    formatAngle: (angleDeg) => `${formatNumber(angleDeg)}°`,
    formatGForce: (gForce) => appendUnit(formatNumber(gForce, 2), 'g'),
    formatPercent: (percent) => `${formatNumber(percent)}%`,
    formatBytes: (sizeBytes) =>
      sizeBytes < 1e6
        ? appendUnit(formatNumber(sizeBytes / 1e3), 'kB')
        : appendUnit(formatNumber(sizeBytes / 1e6, 1), 'MB'),
  };
}

function roundTime(timeMs: number, fractionDigits: number): number {
  const resolutionMs = 10 ** (3 - fractionDigits);
  return Math.round(timeMs / resolutionMs) * resolutionMs;
}

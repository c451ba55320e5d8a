const MAX_NAME_LENGTH = 30;

/**
 * Returns a name such as "2025-07-07_1131_Hockenheim_Track-R6.csv", in local time. Only letters
 * and digits of `names` remain, so that none can form a path, an extension or part of a URI.
 */
export function createExportFileName(
  startedAtMs: number,
  names: string[],
  extension: string,
): string {
  const zoneOffsetMs = new Date(startedAtMs).getTimezoneOffset() * 60_000;
  const localTime = new Date(startedAtMs - zoneOffsetMs).toISOString();
  const parts = [localTime.slice(0, 10), localTime.slice(11, 16).replace(':', '')];
  return `${[...parts, ...names.map(sanitizeName)].filter(Boolean).join('_')}.${extension}`;
}

function sanitizeName(name: string): string {
  const words = name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return [...words.join('-')].slice(0, MAX_NAME_LENGTH).join('');
}

import coerce from 'semver/functions/coerce';
import compare from 'semver/functions/compare';

/** Negative when `version` is older. Reads "v1.5" and "1.5.0+4" as 1.5.0, and other text as 0.0.0. */
export function compareVersions(version: string, otherVersion: string): number {
  return compare(coerce(version) ?? '0.0.0', coerce(otherVersion) ?? '0.0.0');
}

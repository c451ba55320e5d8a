import type { z } from 'zod';

/** The server's limit for one upload. */
export const MAX_BUNDLE_BYTES = 32 * 1024 * 1024;

export class BundleError extends Error {
  constructor(
    readonly code: 'bundleDamaged' | 'bundleTooLarge' | 'bundleNewerVersion',
    message: string,
  ) {
    super(message);
    this.name = 'BundleError';
  }
}

export function assertIntact(condition: boolean, message: string): asserts condition {
  if (!condition) throw new BundleError('bundleDamaged', message);
}

export function assertSizeLimit(name: string, sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) {
    throw new BundleError('bundleTooLarge', `${name} has ${sizeBytes} bytes; limit ${maxBytes}`);
  }
}

export function parseBundlePart<Value>(schema: z.ZodType<Value>, json: unknown): Value {
  const result = schema.safeParse(json);
  if (!result.success) throw new BundleError('bundleDamaged', result.error.message);
  return result.data;
}

import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEV_SOURCE_PATTERN = /^\/?(dev|e2e)\//;

function listBundleSources(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(join(bundleDirectory, fileName), 'utf8')).sources,
    );
}

function checkBundle(outputDirectory: string, platform: string): void {
  const sources = listBundleSources(outputDirectory, platform);
  // Proves that the source paths have the form that the pattern expects.
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list src/App.tsx`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or e2e/`);
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'kerbline-bundles-'));
try {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArguments = process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const options = [...platformArguments, ...bytecodeArguments, '--output-dir', outputDirectory];
  execFileSync('npx', ['expo', 'export', '--source-maps', ...options], { stdio: 'inherit' });
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true });
}

import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import en from '@/i18n/locales/en.json';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'plugins', 'assets', 'src/i18n/locales'];
const PREBUILD_TIMEOUT_MS = 180_000;

type BackupRule = { $: { domain: string; path: string } };
type BackupSection = Partial<Record<'include' | 'exclude', BackupRule[]>>;

let projectDirectory: string;

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'kerbline-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, input), getPath(input), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), getPath('node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
    timeout: PREBUILD_TIMEOUT_MS,
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function getPath(relativePath: string): string {
  return path.join(projectDirectory, relativePath);
}

function readInfoPlist(): string {
  return readFileSync(getPath('ios/Kerbline/Info.plist'), 'utf8').replace(/>\s+</g, '><');
}

function readManifest() {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    getPath('android/app/src/main/AndroidManifest.xml'),
  );
}

/** Reads the rules that the manifest names. */
async function readBackupSection(sectionName: string): Promise<BackupSection> {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());
  const resourcePath = application.$['android:dataExtractionRules']!.replace('@', '');
  const document = await XML.readXMLAsync({
    path: getPath(`android/app/src/main/res/${resourcePath}.xml`),
  });
  return (document['data-extraction-rules'] as Record<string, BackupSection[]>)[sectionName]![0]!;
}

/** Applies Android's matching: a rule covers its path and all below it, and an exclusion wins. */
async function isBackedUp(sectionName: string, filePath: string): Promise<boolean> {
  const { include, exclude = [] } = await readBackupSection(sectionName);
  const coversFile = ({ $ }: BackupRule) =>
    `${filePath}/`.startsWith(`${path.posix.join($.domain, $.path)}/`);
  return (include?.some(coversFile) ?? true) && !exclude.some(coversFile);
}

describe.each(['cloud-backup', 'device-transfer'])('Android %s', (sectionName) => {
  it.each([
    'file/SQLite/kerbline.db',
    'file/SQLite/kerbline.db-wal',
    'file/sessions/1.kbls',
    'file/recordings/1.kbls',
    'file/downloads/1.part',
    'file/branding/1.png',
    'database/RKStorage',
  ])('includes %s', async (filePath) => {
    expect(await isBackedUp(sectionName, filePath)).toBe(true);
  });

  it('excludes the secure store', async () => {
    expect(await isBackedUp(sectionName, 'sharedpref/SecureStore.xml')).toBe(false);
  });
});

it.each(['file/exports/1.csv', 'file/firmware/latest.bin', 'file/outbox/1.zip'])(
  'spends no Android cloud quota on %s',
  async (filePath) => {
    expect(await isBackedUp('cloud-backup', filePath)).toBe(false);
  },
);

it('keeps the settings in an iOS backup', () => {
  expect(readInfoPlist()).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><false/>');
});

it.each(Object.entries(en.ios))("gives iOS the app's own %s", (key, text) => {
  expect(readInfoPlist()).toContain(`<key>${key}</key><string>${text}</string>`);
});

it('declares only the Bluetooth, internet and vibration permissions in the Android manifest', async () => {
  const { manifest } = await readManifest();

  const permissionNames = manifest['uses-permission']!.filter(
    ({ $ }) => $['tools:node'] !== 'remove',
  ).map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissionNames).toEqual([
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'INTERNET',
    'VIBRATE',
  ]);
});

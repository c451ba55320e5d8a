import { resolve } from 'node:path';

const ROOT_DIRECTORY = resolve(__dirname, '../..');

export const SERVER_MANIFEST_PATH = resolve(ROOT_DIRECTORY, 'server/Cargo.toml');
export const DEV_DATA_DIRECTORY = resolve(ROOT_DIRECTORY, 'dev/.data');
export const FIRMWARE_DIRECTORY = resolve(ROOT_DIRECTORY, 'dev/firmware/releases');
export const MAILDEV_SCRIPT_PATH = resolve(
  ROOT_DIRECTORY,
  'node_modules/maildev/dist/bin/maildev.js',
);

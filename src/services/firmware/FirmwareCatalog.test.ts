import { createHash } from 'node:crypto';

import { readSampleImage } from '@dev/firmware/readSampleImage';
import { createTestContext } from '@dev/testing/createTestContext';

import { ApiError } from '@/api/apiError';

import { FirmwareCatalog } from './FirmwareCatalog';

const IMAGE_BYTES = readSampleImage('imgtool-unsigned.bin');
const RELEASE = {
  version: '1.2.3',
  sizeBytes: IMAGE_BYTES.length,
  sha256: createHash('sha256').update(IMAGE_BYTES).digest('hex'),
  releaseNotes: { en: 'Notes' },
};

const rejectAsUnreachable = () => Promise.reject(new ApiError('unreachable', 'Simulated outage'));
const OFFLINE_API = { fetchLatestRelease: rejectAsUnreachable, downloadImage: rejectAsUnreachable };

function createOnlineApi(bytes = IMAGE_BYTES) {
  return { fetchLatestRelease: async () => RELEASE, downloadImage: jest.fn(async () => bytes) };
}

it('has a newer release ready offline after a relaunch', async () => {
  const context = await createTestContext();
  await new FirmwareCatalog(context, createOnlineApi()).checkForUpdate('1.0.0');

  const offlineCatalog = new FirmwareCatalog(context, OFFLINE_API);
  await offlineCatalog.restoreRelease();
  await offlineCatalog.checkForUpdate('1.0.0');

  const image = await offlineCatalog.loadImage(offlineCatalog.store.getState().release!);
  expect(image.bytes).toEqual(IMAGE_BYTES);
});

it('does not download the installed version', async () => {
  const api = createOnlineApi();

  await new FirmwareCatalog(await createTestContext(), api).checkForUpdate('1.2.3+4');

  expect(api.downloadImage).not.toHaveBeenCalled();
});

it('refuses a download that is not the announced image', async () => {
  const api = createOnlineApi(readSampleImage('imgtool-signed.bin'));
  const catalog = new FirmwareCatalog(await createTestContext(), api);

  await expect(catalog.loadImage(RELEASE)).rejects.toMatchObject({ code: 'imageCorrupt' });
});

it('downloads again when the cached image is damaged', async () => {
  const context = await createTestContext();
  const catalog = new FirmwareCatalog(context, createOnlineApi());
  await catalog.loadImage(RELEASE);
  context.fileStore.files.forEach((bytes) => bytes.fill(0, 600));

  expect((await catalog.loadImage(RELEASE)).bytes).toEqual(IMAGE_BYTES);
});

it('gives the image when the disk is too full to cache it', async () => {
  const context = await createTestContext();
  context.fileStore.capacityBytes = 100;

  const image = await new FirmwareCatalog(context, createOnlineApi()).loadImage(RELEASE);

  expect(image.bytes).toEqual(IMAGE_BYTES);
});

import { randomBytes } from 'node:crypto';

import { createFirmwareApi } from '@/api/firmwareApi';
import { downloadMedia, uploadMedia } from '@/api/transfer';

import { hashBytes } from '../fakeRoute';
import { type ApiUnderTest, createTestUpload, signInTestUser } from '../testUsers';

/** Three requests of 256 KiB, the last of them partial. */
const FILE_BYTES = randomBytes(600_000);

export function defineFileContract(getApi: () => ApiUnderTest): void {
  it.each([1, 262_144, 300_001, 599_999])(
    'resumes an upload that stopped at byte %i and returns identical bytes',
    async (cutOffsetBytes) => {
      const { client } = await signInTestUser(getApi());
      const upload = createTestUpload(FILE_BYTES);
      await client.put(`/media/${upload.mediaId}`, FILE_BYTES.subarray(0, cutOffsetBytes), {
        headers: { 'Upload-Offset': 0, 'Upload-Length': upload.sizeBytes },
      });
      const onProgress = jest.fn();

      await uploadMedia(client, upload, { onProgress });

      expect(onProgress).toHaveBeenNthCalledWith(1, cutOffsetBytes / FILE_BYTES.length);
      expect(hashBytes(await downloadMedia(client, upload))).toBe(hashBytes(FILE_BYTES));
    },
  );

  it('refuses an upload over 32 MiB', async () => {
    const { client } = await signInTestUser(getApi());
    const upload = { ...createTestUpload(FILE_BYTES), sizeBytes: 32 * 1024 * 1024 + 1 };

    await expect(uploadMedia(client, upload)).rejects.toMatchObject({ code: 'bundleTooLarge' });
  });

  it("lets a user neither read nor overwrite another's upload", async () => {
    const owner = await signInTestUser(getApi());
    const { client } = await signInTestUser(getApi());
    const upload = createTestUpload(randomBytes(100));
    await uploadMedia(owner.client, upload);

    await expect(downloadMedia(client, upload)).rejects.toMatchObject({ code: 'mediaNotFound' });
    await expect(uploadMedia(client, upload)).rejects.toMatchObject({ code: 'mediaNotFound' });
  });

  it('serves the latest firmware without an account', async () => {
    const firmwareApi = createFirmwareApi(getApi().apiUrl);
    const release = await firmwareApi.fetchLatestRelease();

    const image = await firmwareApi.downloadImage(release!);

    expect(hashBytes(image)).toBe(release!.sha256);
  });
}

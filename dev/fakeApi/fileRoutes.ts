import type { FirmwareRelease } from '@/api/schemas';

import { FakeApiRefusal, type FakeApiState } from './fakeApiState';
import { authenticateUser, createRangeResponse, type FakeRoutes, hashBytes } from './fakeRoute';

const MAX_BUNDLE_BYTES = 32 * 1024 * 1024;

export const FILE_ROUTES: FakeRoutes = {
  'HEAD /media/{}'(request) {
    const user = authenticateUser(request);
    const media = request.state.mediaById.get(request.parameter);
    if (media?.ownerId !== user.userId) throw new FakeApiRefusal(404, 'mediaNotFound');
    const headers = { 'Upload-Offset': media.bytes.length, 'Upload-Length': media.sizeBytes };
    return { status: 200, headers };
  },

  'PUT /media/{}'(request) {
    const { state, parameter: mediaId, headers, body } = request;
    const ownerId = authenticateUser(request).userId;
    const sizeBytes = Number(headers['upload-length']);
    if (sizeBytes > MAX_BUNDLE_BYTES) throw new FakeApiRefusal(413, 'bundleTooLarge');
    const media = state.mediaById.get(mediaId) ?? { ownerId, sizeBytes, bytes: Buffer.alloc(0) };
    if (media.ownerId !== ownerId) throw new FakeApiRefusal(404, 'mediaNotFound');
    if (media.sizeBytes !== sizeBytes) throw new FakeApiRefusal(409, 'uploadLengthMismatch');
    if (media.bytes.length !== Number(headers['upload-offset'])) {
      throw new FakeApiRefusal(409, 'uploadOffsetMismatch');
    }
    const bytes = Buffer.concat([media.bytes, body]);
    if (bytes.length > sizeBytes) throw new FakeApiRefusal(409, 'uploadLengthMismatch');
    state.mediaById.set(mediaId, { ...media, bytes });
    return { status: 204, headers: { 'Upload-Offset': bytes.length } };
  },

  'GET /media/{}'(request) {
    const { state, parameter: mediaId } = request;
    const user = authenticateUser(request);
    const media = state.mediaById.get(mediaId);
    const isRecipient = state.items.some(
      (item) => item.mediaId === mediaId && item.recipient === user && item.status !== 'declined',
    );
    const isReadable = isRecipient || media?.ownerId === user.userId;
    if (!media || !isReadable || media.bytes.length < media.sizeBytes) {
      throw new FakeApiRefusal(404, 'mediaNotFound');
    }
    return createRangeResponse(request, media.bytes);
  },

  'GET /firmware/latest'({ state }) {
    const { version, image } = getFirmware(state);
    const body: FirmwareRelease = {
      version,
      sizeBytes: image.length,
      sha256: hashBytes(image),
      releaseNotes: { en: `Release ${version}` },
    };
    return { status: 200, body };
  },

  'GET /firmware/{}'(request) {
    const { version, image } = getFirmware(request.state);
    if (version !== request.parameter) throw new FakeApiRefusal(404, 'firmwareNotFound');
    return createRangeResponse(request, image);
  },
};

function getFirmware({ firmware }: FakeApiState): NonNullable<FakeApiState['firmware']> {
  if (!firmware) throw new FakeApiRefusal(404, 'firmwareNotFound');
  return firmware;
}

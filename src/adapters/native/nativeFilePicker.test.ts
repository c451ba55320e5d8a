import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { nativeFilePicker } from './nativeFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const CANCELLED = { canceled: true, assets: null } as const;

it('gives the original name and the size of a picked file', async () => {
  const cachedCopy = new File(Paths.cache, '8F2A.vbo');
  cachedCopy.write(Uint8Array.of(1, 2, 3));
  const assets = [{ uri: cachedCopy.uri, name: 'Brno.vbo', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  expect(await nativeFilePicker.pickFile()).toMatchObject({ name: 'Brno.vbo', sizeBytes: 3 });
});

it('gives null for a cancelled file pick', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED);

  expect(await nativeFilePicker.pickFile()).toBeNull();
});

it('gives null for a cancelled image pick', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(CANCELLED);

  expect(await nativeFilePicker.pickImage()).toBeNull();
});

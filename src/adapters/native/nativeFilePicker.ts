import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { FilePicker, PickedFile } from '../deviceServices';

function createPickedFile(uri: string, name?: string): PickedFile {
  const file = new File(uri);
  return { name: name ?? file.name, sizeBytes: file.size, readBytes: () => file.bytes() };
}

export const nativeFilePicker: FilePicker = {
  async pickFile() {
    // VBO files and firmware images have no registered MIME type, so every file is offered.
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    return asset ? createPickedFile(asset.uri, asset.name) : null;
  },

  async pickImage() {
    // The system picker needs no permission. Editing would crop a wide logo to a square on iOS.
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const [asset] = result.assets ?? [];
    if (!asset) return null;
    return { ...createPickedFile(asset.uri), widthPx: asset.width, heightPx: asset.height };
  },
};

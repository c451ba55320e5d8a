import type { FilePicker, PickedFile } from '@/adapters/deviceServices';

function chooseFile(acceptedTypes: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: acceptedTypes,
    });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const file = await chooseFile('');
    return file && createPickedFile(file);
  },

  async pickImage() {
    const file = await chooseFile('image/*');
    if (!file) return null;
    const { width, height } = await createImageBitmap(file);
    return { ...createPickedFile(file), widthPx: width, heightPx: height };
  },
};

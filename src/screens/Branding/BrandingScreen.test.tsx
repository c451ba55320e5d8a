import { createTestContext, type TestContext } from '@dev/testing/createTestContext';
import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { PickedImage } from '@/adapters/deviceServices';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { dismissToast, useToastStore } from '@/stores/toastStore';

import { BrandingScreen } from './BrandingScreen';

const CURRENT_LOGO = {
  path: 'branding/current.png',
  widthPx: 9,
  heightPx: 9,
  hasWhiteBackground: false,
};
const IMAGE: PickedImage = {
  name: 'team.png',
  sizeBytes: 3,
  widthPx: 600,
  heightPx: 100,
  readBytes: async () => Uint8Array.of(1, 2, 3),
};

const pickImage = jest.fn<Promise<PickedImage | null>, []>();
let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await context.fileStore.writeFile(CURRENT_LOGO.path, Uint8Array.of(9));
  updateSettings({ brandingLogo: CURRENT_LOGO });
  dismissToast();
  pickImage.mockReset();
  await renderScreen(<BrandingScreen />, context, {
    filePicker: { pickImage, pickFile: jest.fn() },
  });
});

async function replaceLogo(): Promise<void> {
  fireEvent.press(screen.getByText('Replace logo'));
  await waitFor(() => expect(pickImage).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByRole('button', { name: /Replace logo/ })).toBeEnabled());
}

describe('BrandingScreen', () => {
  it('copies a picked logo into the file store, in place of the previous one', async () => {
    pickImage.mockResolvedValue(IMAGE);

    await replaceLogo();

    const logo = useSettingsStore.getState().brandingLogo!;
    expect(logo).toMatchObject({ widthPx: 600, heightPx: 100 });
    expect([...context.fileStore.files]).toEqual([[logo.path, Uint8Array.of(1, 2, 3)]]);
  });

  it('changes nothing and shows no error after a cancelled pick', async () => {
    pickImage.mockResolvedValue(null);

    await replaceLogo();

    expect(useSettingsStore.getState().brandingLogo).toEqual(CURRENT_LOGO);
    expect(useToastStore.getState().toast).toBeNull();
  });

  it.each<[string, Partial<PickedImage>, RegExp]>([
    ['is over 20 MB', { sizeBytes: 20_000_001 }, /larger than 20 MB/],
    ['has no dimensions', { widthPx: 0 }, /couldn’t be read/],
    ['cannot be read', { readBytes: () => Promise.reject(new Error('EIO')) }, /Try again/],
  ])('keeps the current logo and says so when the image %s', async (_fault, changes, message) => {
    pickImage.mockResolvedValue({ ...IMAGE, ...changes });

    await replaceLogo();

    expect(useToastStore.getState().toast?.message).toMatch(message);
    expect(useSettingsStore.getState().brandingLogo).toEqual(CURRENT_LOGO);
    expect([...context.fileStore.files.keys()]).toEqual([CURRENT_LOGO.path]);
  });

  it('deletes the file of a removed logo', async () => {
    fireEvent.press(screen.getByText('Remove logo'));

    await waitFor(() => expect(context.fileStore.files.size).toBe(0));
    expect(useSettingsStore.getState().brandingLogo).toBeNull();
  });
});

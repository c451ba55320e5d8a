import { renderScreen } from '@dev/testing/renderScreen';
import { SessionLibrary } from '@dev/testing/SessionLibrary';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Text } from 'react-native';

import { updateSettings } from '@/stores/settingsStore';
import { dismissToast, useToastStore } from '@/stores/toastStore';
import type { RootScreenProps } from '@/types/navigation';

import { ShareCardScreen } from './ShareCardScreen';

const LOGO = { path: 'branding/logo.png', widthPx: 9, heightPx: 9, hasWhiteBackground: false };

const captureView = jest.fn();
const shareFile = jest.fn();
let library: SessionLibrary;
let sessionId: string;

beforeEach(async () => {
  library = await SessionLibrary.create();
  sessionId = await library.saveLaps([{}]);
  updateSettings({ brandingLogo: null });
  dismissToast();
  captureView.mockReset().mockResolvedValue('file:///card.png');
  shareFile.mockReset().mockResolvedValue(undefined);
});

async function openScreen(): Promise<void> {
  const props = { route: { params: { sessionId } } } as RootScreenProps<'ShareCard'>;
  await renderScreen(<ShareCardScreen {...props} />, library.context, {
    viewCapture: { captureView },
    shareSheet: { shareFile },
  });
}

async function openCard(): Promise<void> {
  await openScreen();
  fireEvent(await screen.findByTestId('cardFrame', {}, { timeout: 30_000 }), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 500 } },
  });
}

function getShareButton(): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('button', { name: 'Share' });
}

async function pressShare(): Promise<void> {
  await waitFor(() => expect(getShareButton()).toBeEnabled());
  fireEvent.press(getShareButton());
  await waitFor(() => expect(captureView).toHaveBeenCalled());
  await waitFor(() => expect(getShareButton()).toBeEnabled());
}

describe('ShareCardScreen', () => {
  it('shares the captured image, and shows nothing when the share sheet closes', async () => {
    await openCard();

    await pressShare();

    expect(shareFile).toHaveBeenCalledWith({ uri: 'file:///card.png', mimeType: 'image/png' });
    expect(useToastStore.getState().toast).toBeNull();
  });

  it('shows a failed capture and shares nothing', async () => {
    captureView.mockRejectedValue(new Error('Out of memory'));
    await openCard();

    await pressShare();

    expect(useToastStore.getState().toast?.tone).toBe('danger');
    expect(shareFile).not.toHaveBeenCalled();
  });

  it('ignores the system font size in every text of the card', async () => {
    await openCard();
    await waitFor(() => expect(getShareButton()).toBeEnabled());

    const texts = within(screen.getByTestId('shareCard')).UNSAFE_getAllByType(Text);

    expect(new Set(texts.map((text) => text.props.allowFontScaling))).toEqual(new Set([false]));
  });

  it.each(['load', 'error'])(
    'cannot be shared until the logo fires its %s event',
    async (eventName) => {
      await library.context.fileStore.writeFile(LOGO.path, Uint8Array.of(1));
      updateSettings({ brandingLogo: LOGO });
      await openCard();
      const logo = await screen.findByTestId('cardLogo');
      expect(getShareButton()).toBeDisabled();

      fireEvent(logo, eventName);

      expect(getShareButton()).toBeEnabled();
    },
  );

  it('leaves out a logo whose file is missing', async () => {
    updateSettings({ brandingLogo: LOGO });

    await openCard();

    await waitFor(() => expect(getShareButton()).toBeEnabled());
    expect(screen.queryByTestId('cardLogo')).toBeNull();
  });

  it('explains a damaged sample file', async () => {
    await library.context.fileStore.writeFile(
      await library.getFilePath(sessionId),
      Uint8Array.of(0),
    );

    await openScreen();

    expect(
      await screen.findByText(/recording is damaged/, {}, { timeout: 30_000 }),
    ).toBeOnTheScreen();
  });
});

import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { nativeViewCapture } from './nativeViewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '/tmp/card.png') }));

const VIEW = {} as View;
const SIZE = { widthPx: 1080, heightPx: 1350 };

it.each([
  ['ios', { width: 360, height: 450 }],
  ['android', { width: 1080, height: 1350 }],
] as const)('asks for 1080 px on %s as %j', async (platform, expectedSize) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await nativeViewCapture.captureView(VIEW, SIZE);

  expect(captureRef).toHaveBeenLastCalledWith(VIEW, expect.objectContaining(expectedSize));
});

it('turns the path that iOS returns into a file URI', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(await nativeViewCapture.captureView(VIEW, SIZE)).toBe('file:///tmp/card.png');
});

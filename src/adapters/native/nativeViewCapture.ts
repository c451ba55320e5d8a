import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../deviceServices';

export const nativeViewCapture: ViewCapture = {
  async captureView(view, { widthPx, heightPx }) {
    // The library takes points on iOS and pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const location = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      width: widthPx / pixelsPerUnit,
      height: heightPx / pixelsPerUnit,
    });
    // It returns a path on iOS and a URI on Android.
    return Platform.OS === 'ios' ? `file://${location}` : location;
  },
};

import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../files';

export const deviceViewCapture: ViewCapture = {
  async capturePng(view, sizePx) {
    // view-shot reads the size as points on iOS and as pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const location = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      width: sizePx.width / pixelsPerUnit,
      height: sizePx.height / pixelsPerUnit,
    });
    // It returns a path on iOS and a URI on Android.
    return Platform.OS === 'ios' ? `file://${location}` : location;
  },
};

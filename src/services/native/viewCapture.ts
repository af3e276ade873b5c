import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../../types/device';

export const phoneViewCapture: ViewCapture = {
  capturePng(view, { width, height }) {
    // The library takes points on iOS and pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    return captureRef(view, {
      format: 'png',
      result: 'base64',
      width: width / pixelsPerUnit,
      height: height / pixelsPerUnit,
    });
  },
};

import type { View } from 'react-native';

export interface ViewCapturer {
  /** Draws the whole view, also where it is scrolled off the screen, and returns the PNG's URI. */
  capturePng(view: View): Promise<string>;
}

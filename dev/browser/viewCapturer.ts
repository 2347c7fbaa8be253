import { captureRef } from 'react-native-view-shot';

import type { ViewCapturer } from '../../src/services/viewCapturer';

export const browserViewCapturer: ViewCapturer = {
  capturePng: (view) => captureRef(view, { format: 'png', result: 'data-uri' }),
};

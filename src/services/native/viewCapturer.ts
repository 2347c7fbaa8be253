import { captureRef } from 'react-native-view-shot';

import type { ViewCapturer } from '../viewCapturer';

export const viewCapturer: ViewCapturer = {
  // Without `useRenderInContext`, iOS returns a blank image for a tall view.
  capturePng: (view) =>
    captureRef(view, { format: 'png', result: 'tmpfile', useRenderInContext: true }),
};

import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/useServices';

interface ImageSharing {
  viewRef: RefObject<View | null>;
  isSharing: boolean;
  shareImage(): Promise<void>;
}

/** Shares the view behind `viewRef` as a PNG. The system does not tell whether it was sent. */
export function useImageSharing(title: string, onShared?: () => Promise<unknown>): ImageSharing {
  const { t } = useTranslation();
  const { viewCapturer, fileSharer } = useServices();
  const toast = useToast();
  const viewRef = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);

  async function shareImage(): Promise<void> {
    const view = viewRef.current;
    if (!view) return;
    setIsSharing(true);
    const isShared = await toast.runOrShowError(async () => {
      const uri = await viewCapturer.capturePng(view);
      await fileSharer.shareFile({ uri, mimeType: 'image/png', title });
    }, t('common.shareFailed'));
    if (isShared && onShared) await toast.runOrShowError(onShared);
    setIsSharing(false);
  }

  return { viewRef, isSharing, shareImage };
}

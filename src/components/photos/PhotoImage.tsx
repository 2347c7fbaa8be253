import { useState, type ReactNode } from 'react';
import { Image } from 'react-native';

import type { PhotoSize } from '../../services/photoStorage';
import { usePhotoUri } from './usePhotoUri';

interface PhotoImageProps {
  photoId: string;
  /** A thumbnail fills its parent, and a full image fits inside it. */
  size: PhotoSize;
  /** Shown while the file is missing or when it does not decode. */
  fallback: ReactNode;
  /** Without it the image is decorative. */
  label?: string;
}

export function PhotoImage({ photoId, size, fallback, label }: PhotoImageProps): ReactNode {
  const uri = usePhotoUri(photoId, size);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (uri === null || uri === failedUri) return fallback;
  return (
    <Image
      source={{ uri }}
      accessible={label !== undefined}
      aria-label={label}
      aria-hidden={label === undefined}
      accessibilityIgnoresInvertColors
      resizeMode={size === 'full' ? 'contain' : 'cover'}
      fadeDuration={0}
      onError={() => setFailedUri(uri)}
      style={{ width: '100%', height: '100%' }}
    />
  );
}

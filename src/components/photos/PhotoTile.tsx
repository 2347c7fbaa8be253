import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { colors } from '../../theme/colors';
import { Icon, type IconName } from '../Icon';
import { PhotoImage } from './PhotoImage';

interface PhotoTileProps {
  photoId: string | null;
  emptyIcon: IconName;
  isBusy: boolean;
}

/** A square as wide as its parent: a thumbnail, or a dashed empty slot. */
export function PhotoTile({ photoId, emptyIcon, isBusy }: PhotoTileProps): ReactNode {
  const isEmpty = photoId === null || isBusy;
  return (
    <View
      className={`aspect-square w-full items-center justify-center overflow-hidden rounded-2xl ${isEmpty ? 'border border-dashed border-outline bg-surface' : 'bg-fill'}`}
    >
      {isBusy && <ActivityIndicator color={colors.accent} aria-hidden />}
      {!isBusy && photoId === null && <Icon name={emptyIcon} size={24} color="muted" />}
      {!isBusy && photoId !== null && (
        <PhotoImage
          photoId={photoId}
          size="thumbnail"
          fallback={<Icon name="cloud-offline-outline" size={24} color="ink-soft" />}
        />
      )}
    </View>
  );
}

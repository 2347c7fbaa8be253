import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OrderSummary } from '../domain/order';
import { BouquetDrawing } from './BouquetDrawing';
import { PhotoImage } from './photos/PhotoImage';

/** The corner radius of `BouquetDrawing`, as a share of its size. */
const CORNER_RATIO = 0.21;

interface OrderThumbnailProps extends Pick<OrderSummary, 'photoId' | 'firstFlowerName'> {
  size: number;
}

/** The order's photo, or else a bouquet in its flowers' colours. */
export function OrderThumbnail({ photoId, firstFlowerName, size }: OrderThumbnailProps): ReactNode {
  const drawing = <BouquetDrawing flowerName={firstFlowerName} size={size} />;
  if (photoId === null) return drawing;
  return (
    <View
      className="overflow-hidden bg-fill"
      style={{ width: size, height: size, borderRadius: size * CORNER_RATIO }}
    >
      <PhotoImage photoId={photoId} size="thumbnail" fallback={drawing} />
    </View>
  );
}

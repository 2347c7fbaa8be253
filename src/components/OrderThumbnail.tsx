import type { ReactNode } from 'react';

import type { OrderSummary } from '../domain/order';
import { BouquetDrawing } from './BouquetDrawing';

interface OrderThumbnailProps extends Pick<OrderSummary, 'photoId' | 'firstFlowerName'> {
  size: number;
}

export function OrderThumbnail({ firstFlowerName, size }: OrderThumbnailProps): ReactNode {
  return <BouquetDrawing flowerName={firstFlowerName} size={size} />;
}

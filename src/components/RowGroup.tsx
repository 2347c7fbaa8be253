import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** A card of rows. Each row draws a top hairline, and the card clips the first one. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card isPadded={false}>
      <View className="-mt-px">{children}</View>
    </Card>
  );
}

import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { getFlowerSwatch } from '../../theme/flowerColors';

export function capitalizeName(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** A colour dot and the flower's name, for a row. */
export function FlowerLabel({ name }: { name: string }): ReactNode {
  return (
    <>
      <View className="h-3 w-3 rounded-full" style={{ backgroundColor: getFlowerSwatch(name) }} />
      <Text className="flex-1 text-base font-medium text-ink">{capitalizeName(name)}</Text>
    </>
  );
}

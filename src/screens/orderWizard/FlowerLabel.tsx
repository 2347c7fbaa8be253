import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { capitalizeText } from '../../i18n/capitalizeText';
import { getFlowerSwatch } from '../../theme/flowerColors';

/** A colour dot and the flower's name, for a row. */
export function FlowerLabel({ name }: { name: string }): ReactNode {
  return (
    <>
      <View className="h-3 w-3 rounded-full" style={{ backgroundColor: getFlowerSwatch(name) }} />
      <Text className="flex-1 text-base font-medium text-ink">{capitalizeText(name)}</Text>
    </>
  );
}

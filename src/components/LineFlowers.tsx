import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { formatFlowerName } from '../domain/flowers';
import type { OrderLine } from '../domain/order';
import { useFormatters } from '../hooks/useFormatters';
import { getFlowerSwatch } from '../theme/flowerColors';
import { Card } from './Card';

/** Each line with the stems that go into one unit of it. */
export function LineFlowers({
  lines,
}: {
  lines: readonly Omit<OrderLine, 'unitPrice'>[];
}): ReactNode {
  const { language } = useFormatters();
  return (
    <Card className="gap-3">
      {lines.map((line, lineIndex) => (
        <View key={lineIndex} className="gap-2">
          <Text className="text-base font-semibold text-ink">
            {line.qty} × {line.description}
          </Text>
          {line.flowers.length > 0 && (
            <View className="flex-row flex-wrap gap-2">
              {line.flowers.map((flower, flowerIndex) => (
                <View
                  key={flowerIndex}
                  className="shrink flex-row items-center gap-1.5 rounded-full bg-canvas px-2.5 py-1"
                >
                  <View
                    className="h-3 w-3 rounded-full border border-line"
                    style={{ backgroundColor: getFlowerSwatch(flower.name) }}
                  />
                  <Text className="shrink text-sm text-ink-soft">
                    <Text className="font-semibold text-ink">{flower.stems}</Text>{' '}
                    {formatFlowerName(flower.name, language)}
                  </Text>
                </View>
              ))}
            </View>
          )}
        </View>
      ))}
    </Card>
  );
}

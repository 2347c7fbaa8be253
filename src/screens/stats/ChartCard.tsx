import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { Card } from '../../components/Card';

interface ChartCardProps {
  title: string;
  caption?: string;
  children: ReactNode;
}

export function ChartCard({ title, caption, children }: ChartCardProps): ReactNode {
  return (
    <Card className="gap-3">
      <View>
        <Text role="heading" className="text-base font-bold text-ink">
          {title}
        </Text>
        {caption ? <Text className="text-sm text-muted">{caption}</Text> : null}
      </View>
      {children}
    </Card>
  );
}

import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { BouquetDrawing } from './BouquetDrawing';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge, type BadgeTone } from './IconBadge';
import type { LabelledAction } from './Section';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Without an icon, a bouquet is drawn. */
  icon?: IconName;
  tone?: BadgeTone;
  action?: LabelledAction;
}

export function EmptyState({ title, message, icon, tone, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      {icon ? (
        <IconBadge icon={icon} tone={tone} size={72} />
      ) : (
        <BouquetDrawing flowerName={null} size={160} isRound />
      )}
      <Text role="heading" className="mt-3 text-center text-xl font-bold text-ink">
        {title}
      </Text>
      <Text className="text-center text-base text-ink-soft">{message}</Text>
      {action && <Button {...action} className="mt-4 min-w-44" />}
    </View>
  );
}

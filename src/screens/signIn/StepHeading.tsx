import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';

interface StepHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

export function StepHeading({ icon, title, message }: StepHeadingProps): ReactNode {
  return (
    <View className="items-center gap-1 px-2 pb-1 pt-3">
      <IconBadge icon={icon} size={64} />
      <Text role="heading" className="mt-3 text-center text-2xl font-bold text-ink">
        {title}
      </Text>
      <Text className="text-center text-base text-ink-soft">{message}</Text>
    </View>
  );
}

import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';

export function Footnote({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="flex-row gap-2 px-1">
      <View className="pt-0.5">
        <Icon name={icon} size={16} color="muted" />
      </View>
      <Text className="flex-1 text-sm text-muted">{text}</Text>
    </View>
  );
}

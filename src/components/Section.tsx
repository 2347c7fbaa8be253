import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { TextButton } from './TextButton';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface SectionLabelProps {
  title: string;
  action?: LabelledAction;
}

export function SectionLabel({ title, action }: SectionLabelProps): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-3 px-1">
      <Text role="heading" className="shrink text-xs font-bold uppercase tracking-wide text-muted">
        {title}
      </Text>
      {action && <TextButton label={action.label} onPress={action.onPress} />}
    </View>
  );
}

export function Section({
  children,
  ...label
}: SectionLabelProps & { children: ReactNode }): ReactNode {
  return (
    <View className="-mt-2">
      <SectionLabel {...label} />
      {children}
    </View>
  );
}

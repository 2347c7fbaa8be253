import type { ReactNode } from 'react';
import { View } from 'react-native';

export function Divider(): ReactNode {
  return <View className="my-1 h-px bg-line" />;
}

import type { ReactNode } from 'react';
import { Pressable, ScrollView, Text, View } from 'react-native';

import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Leave undefined for a chip that only performs an action. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, isSelected }: ChipProps): ReactNode {
  const shownIcon = isSelected ? 'checkmark' : icon;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-11 max-w-72 flex-row items-center gap-1.5 rounded-full border px-3.5 active:opacity-70 ${isSelected ? 'border-accent bg-accent' : 'border-line bg-surface'}`}
    >
      {shownIcon && <Icon name={shownIcon} size={16} color={isSelected ? 'surface' : 'muted'} />}
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        className={`shrink text-sm font-semibold ${isSelected ? 'text-surface' : 'text-ink'}`}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

/** One line of chips that scrolls under the 16 pt padding of its parent. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}

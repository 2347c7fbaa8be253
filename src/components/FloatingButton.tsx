import type { ReactNode } from 'react';
import { Pressable, Text } from 'react-native';

import { shadows } from '../theme/shadows';
import { Icon } from './Icon';

/** Bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

export function FloatingButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={shadows.floating}
      className="absolute bottom-4 right-4 min-h-14 flex-row items-center gap-1.5 rounded-full bg-accent pl-4 pr-5 active:bg-accent-strong"
    >
      <Icon name="add" size={24} color="surface" />
      <Text maxFontSizeMultiplier={1.5} className="text-base font-semibold text-surface">
        {label}
      </Text>
    </Pressable>
  );
}

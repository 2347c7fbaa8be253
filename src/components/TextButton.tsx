import type { ReactNode } from 'react';
import { Pressable, Text } from 'react-native';

import { colors, type ColorName } from '../theme/colors';
import { Icon, type IconName } from './Icon';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  isDisabled?: boolean;
  className?: string;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'accent',
  isDisabled = false,
  className = '',
}: TextButtonProps): ReactNode {
  const shownColor = isDisabled ? 'muted' : color;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 active:opacity-60 ${className}`}
    >
      {icon && <Icon name={icon} size={18} color={shownColor} />}
      <Text
        maxFontSizeMultiplier={1.5}
        className="shrink text-sm font-semibold"
        style={{ color: colors[shownColor] }}
      >
        {label}
      </Text>
    </Pressable>
  );
}

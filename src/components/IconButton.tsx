import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '../theme/colors';
import { Icon, type IconName } from './Icon';

const VARIANT_CLASS_NAMES = {
  plain: '',
  outlined: 'border border-line bg-canvas',
  filled: 'bg-fill',
};

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  color?: ColorName;
  isDisabled?: boolean;
  /** Makes the button one choice among several. */
  isSelected?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'ink',
  isDisabled = false,
  isSelected,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:bg-line ${VARIANT_CLASS_NAMES[variant]}`}
    >
      <Icon
        name={icon}
        size={variant === 'plain' ? 24 : 20}
        color={isDisabled ? 'outline' : color}
      />
    </Pressable>
  );
}

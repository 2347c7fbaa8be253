import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, Text } from 'react-native';

import { colors, type ColorName } from '../theme/colors';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'surface' },
  /** Moves an order to its next status. */
  dark: { className: 'bg-ink', color: 'surface' },
  secondary: { className: 'bg-fill', color: 'ink' },
  tinted: { className: 'border border-accent-soft bg-accent-tint', color: 'accent-strong' },
  danger: { className: 'bg-danger', color: 'surface' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface ButtonProps {
  /** The visible text and the accessibility label. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'medium';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Layout classes, such as `flex-1`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isBusy = false,
  className = '',
}: ButtonProps): ReactNode {
  const { className: variantClassName, color } = VARIANTS[variant];
  const sizeClassName =
    size === 'large' ? 'min-h-14 gap-2 rounded-2xl px-4' : 'min-h-12 gap-1.5 rounded-xl px-2';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center py-2 ${sizeClassName} ${variantClassName} ${isDisabled ? 'opacity-40' : 'opacity-100 active:opacity-80'} ${className}`}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <Text
        maxFontSizeMultiplier={1.5}
        className={`shrink text-center font-semibold ${size === 'large' ? 'text-base' : 'text-sm'}`}
        style={{ color: colors[color] }}
      >
        {label}
      </Text>
    </Pressable>
  );
}

import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, Text } from 'react-native';

import { colors } from '../../theme/colors';
import { Icon, type IconName } from '../Icon';

interface ViewerButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isBusy?: boolean;
}

/** An action on the viewer's dark ground. */
export function ViewerButton({ icon, label, onPress, isBusy }: ViewerButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      onPress={() => onPress()}
      className="min-h-16 flex-1 items-center justify-center gap-1 rounded-2xl bg-surface/10 px-1 py-2 active:opacity-60"
    >
      {isBusy ? (
        <ActivityIndicator color={colors.surface} aria-hidden />
      ) : (
        <Icon name={icon} size={22} color="surface" />
      )}
      <Text maxFontSizeMultiplier={1.5} className="text-center text-sm font-semibold text-surface">
        {label}
      </Text>
    </Pressable>
  );
}

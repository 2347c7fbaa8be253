import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { colors } from '../theme/colors';
import { ROW_CLASS_NAME, RowContent, type RowContentProps } from './ListRow';

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** A row of a `RowGroup`. */
export function SwitchRow({ isOn, onChange, isDisabled, ...content }: SwitchRowProps): ReactNode {
  return (
    <View className={ROW_CLASS_NAME}>
      <RowContent {...content} />
      <Switch
        accessible
        aria-label={content.title}
        value={isOn}
        onValueChange={onChange}
        disabled={isDisabled}
        aria-disabled={isDisabled}
        hitSlop={12}
        trackColor={{ false: colors.outline, true: colors.accent }}
        thumbColor={colors.surface}
      />
    </View>
  );
}

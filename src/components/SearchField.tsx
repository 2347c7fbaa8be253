import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { colors } from '../theme/colors';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-11 flex-row items-center rounded-xl bg-fill pl-3">
      <Icon name="search" size={18} color="ink-soft" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors['ink-soft']}
        selectionColor={colors.accent}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-w-0 flex-1 px-2 py-2.5 text-[16px] text-ink"
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('common.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

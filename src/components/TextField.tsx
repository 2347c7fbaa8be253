import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useInputFocus } from '../hooks/useInputFocus';
import { colors } from '../theme/colors';
import { Field, getFieldBoxClassName, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'className'> {
  value: string;
  /** Must store the text as typed: changing it here duplicates letters on Vietnamese keyboards. */
  onChangeText: (text: string) => void;
  /** Shown inside the box, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  labelDetail,
  isRequired,
  error,
  warning,
  hint,
  className,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, focusHandlers] = useInputFocus({ onFocus, onBlur });
  return (
    <Field {...{ label, labelDetail, isRequired, error, warning, hint, className }}>
      <View className={getFieldBoxClassName(Boolean(error), isFocused)}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          {...focusHandlers}
          // A line height, which `text-base` sets, pushes the text off centre on iOS.
          className={`min-w-0 flex-1 px-3.5 py-3 text-[16px] text-ink ${inputProps.multiline ? 'min-h-20' : ''}`}
        />
        {trailing}
      </View>
    </Field>
  );
}

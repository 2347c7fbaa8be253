import type { ReactNode } from 'react';
import { Keyboard, Pressable, Text } from 'react-native';

import { Field, getFieldBoxClassName, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';

interface SelectFieldProps extends FieldProps {
  value: string | null;
  placeholder?: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet or a system picker. */
export function SelectField({
  value,
  placeholder = '',
  icon = 'chevron-down',
  isDisabled = false,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${value ?? placeholder}`}
        disabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className={`${getFieldBoxClassName(Boolean(fieldProps.error))} gap-2 px-3.5 py-2.5 active:bg-canvas`}
      >
        <Text
          maxFontSizeMultiplier={1.4}
          className={`flex-1 text-base ${value === null || isDisabled ? 'text-muted' : 'text-ink'}`}
        >
          {value ?? placeholder}
        </Text>
        <Icon name={isDisabled ? 'lock-closed-outline' : icon} size={18} color="muted" />
      </Pressable>
    </Field>
  );
}

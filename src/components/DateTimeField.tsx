import { useState, type ReactNode } from 'react';

import { useFormatters } from '../hooks/useFormatters';
import { useServices } from '../services/useServices';
import { useNow } from '../store/hooks';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** Epoch milliseconds. The part that `mode` does not edit is kept. */
  value: number;
  maximumValue?: number;
  onChange: (value: number) => void;
}

export function DateTimeField({
  mode,
  value,
  maximumValue,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { DateTimePicker } = useServices();
  const { formatRelativeDay, formatTime } = useFormatters();
  const now = useNow();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        value={mode === 'date' ? formatRelativeDay(value, now) : formatTime(value)}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={() => setIsPickerVisible(true)}
      />
      <DateTimePicker
        isVisible={isPickerVisible}
        mode={mode}
        title={fieldProps.label}
        value={value}
        maximumValue={maximumValue}
        onCancel={() => setIsPickerVisible(false)}
        onConfirm={(pickedValue) => {
          setIsPickerVisible(false);
          onChange(pickedValue);
        }}
      />
    </>
  );
}

import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  title: string;
  /** Epoch milliseconds. The part that `mode` does not edit is kept. */
  value: number;
  maximumValue?: number;
  onConfirm: (value: number) => void;
  onCancel: () => void;
}

export type DateTimePicker = ComponentType<DateTimePickerProps>;

import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { Icon } from './Icon';

export interface FieldProps {
  label: string;
  /** At the end of the label's line, so that showing it moves nothing. */
  labelDetail?: string;
  isRequired?: boolean;
  error?: string;
  warning?: string;
  hint?: string;
  className?: string;
}

/** The label above a control and the message below it. */
export function Field({
  label,
  labelDetail,
  isRequired,
  error,
  warning,
  hint,
  className = '',
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View className={`gap-1.5 ${className}`}>
      <View className="flex-row justify-between gap-2">
        <Text maxFontSizeMultiplier={1.5} className="shrink text-sm font-semibold text-ink">
          {label}
          {isRequired && <Text className="text-danger"> *</Text>}
        </Text>
        {labelDetail ? (
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-right text-sm font-medium text-accent"
          >
            {labelDetail}
          </Text>
        ) : null}
      </View>
      {children}
      {error ? <FieldError message={error} /> : null}
      {!error && warning ? <Text className="text-sm text-warning">{warning}</Text> : null}
      {!error && !warning && hint ? <Text className="text-sm text-muted">{hint}</Text> : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name="alert-circle" size={16} color="danger" />
      </View>
      <Text role="alert" className="flex-1 text-sm text-danger">
        {message}
      </Text>
    </View>
  );
}

export function getFieldBoxClassName(hasError: boolean, isFocused = false): string {
  const restingBorder = isFocused ? 'border-accent' : 'border-outline';
  return `min-h-12 flex-row items-center rounded-xl border-[1.5px] bg-surface ${hasError ? 'border-danger' : restingBorder}`;
}

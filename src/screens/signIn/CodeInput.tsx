import type { ReactNode } from 'react';
import { Text, TextInput, View } from 'react-native';

import { SIGN_IN_CODE_LENGTH } from '../../api/auth/auth.types';

/** iOS sends no touches to a view whose opacity is 0.01 or less. */
const HIDDEN_INPUT_OPACITY = 0.02;

interface CodeInputProps {
  label: string;
  value: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** Six boxes under one invisible input, so paste, autofill and backspace work as in any field. */
export function CodeInput({ label, value, hasError, onChange }: CodeInputProps): ReactNode {
  function getBorderClassName(index: number): string {
    if (hasError) return 'border-danger';
    return index === value.length ? 'border-accent' : 'border-outline';
  }
  return (
    <View>
      <View aria-hidden className="flex-row justify-center gap-2">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_value, index) => (
          <View
            key={index}
            className={`h-16 max-w-14 flex-1 items-center justify-center rounded-xl border-2 bg-surface ${getBorderClassName(index)}`}
          >
            <Text maxFontSizeMultiplier={1.3} className="text-2xl font-bold text-ink">
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        keyboardType="number-pad"
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        className="absolute inset-0"
        style={{ opacity: HIDDEN_INPUT_OPACITY, color: 'transparent' }}
      />
    </View>
  );
}

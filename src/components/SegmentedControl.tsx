import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes each segment by its label, for labels of very different lengths. */
  isProportional?: boolean;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  isProportional = false,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row rounded-xl bg-fill px-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 py-1 active:opacity-70 ${isProportional ? 'shrink grow' : 'flex-1'}`}
          >
            <View
              className={`grow justify-center rounded-lg px-1 ${isSelected ? 'bg-surface' : 'bg-transparent'}`}
            >
              <Text
                maxFontSizeMultiplier={1.4}
                className={`text-center text-sm font-semibold ${isSelected ? 'text-ink' : 'text-ink-soft'}`}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

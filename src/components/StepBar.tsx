import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

interface StepBarProps {
  labels: readonly string[];
  currentIndex: number;
  onSelect: (index: number) => void;
}

export function StepBar({ labels, currentIndex, onSelect }: StepBarProps): ReactNode {
  return (
    <View role="tablist" className="-my-1 flex-row gap-1.5">
      {labels.map((label, index) => (
        <Pressable
          key={label}
          role="tab"
          aria-label={label}
          aria-selected={index === currentIndex}
          onPress={() => onSelect(index)}
          className="min-h-11 flex-1 justify-center gap-1.5 active:opacity-70"
        >
          <View
            className={`h-1.5 rounded-full ${index <= currentIndex ? 'bg-accent' : 'bg-line'}`}
          />
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            className={`text-xs ${index === currentIndex ? 'font-bold text-accent' : 'font-medium text-muted'}`}
          >
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

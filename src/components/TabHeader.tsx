import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** Outlined `IconButton`s. */
  actions?: ReactNode;
  /** Shown below the title, such as a segmented control. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, actions, children }: TabHeaderProps): ReactNode {
  return (
    <View className="gap-3 px-4 pb-3 pt-2">
      <View className="min-h-[52px] flex-row items-center gap-2">
        <View className="flex-1 pl-1">
          <Text
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            className="text-2xl font-bold text-ink"
          >
            {title}
          </Text>
          {subtitle ? (
            <Text numberOfLines={1} maxFontSizeMultiplier={1.4} className="text-sm text-muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

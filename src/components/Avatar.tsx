import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { getInitials } from '../domain/text';
import { AVATAR_COLORS } from '../theme/colors';

export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  const codeSum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const backgroundColor = AVATAR_COLORS[codeSum % AVATAR_COLORS.length];
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Text
        allowFontScaling={false}
        className="font-bold text-surface"
        style={{ fontSize: size * 0.34 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

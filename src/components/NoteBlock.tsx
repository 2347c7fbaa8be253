import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { Icon } from './Icon';

const KINDS = {
  cardMessage: {
    icon: 'mail-outline',
    color: 'warning',
    boxClassName: 'bg-warning-tint',
    textClassName: 'italic',
  },
  note: {
    icon: 'document-text-outline',
    color: 'accent',
    boxClassName: 'bg-accent-tint',
    textClassName: '',
  },
} as const;

/** Free text on a tint, inside a `Card`. */
export function NoteBlock({ kind, text }: { kind: keyof typeof KINDS; text: string }): ReactNode {
  const { icon, color, boxClassName, textClassName } = KINDS[kind];
  return (
    <View className={`flex-row gap-2.5 rounded-xl p-3 ${boxClassName}`}>
      <Icon name={icon} size={18} color={color} />
      <Text selectable className={`flex-1 text-sm text-ink ${textClassName}`}>
        {text}
      </Text>
    </View>
  );
}

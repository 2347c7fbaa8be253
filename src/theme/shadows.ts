import type { ViewStyle } from 'react-native';

// Tailwind's shadow classes become `elevation` on Android, which is much darker than on iOS.
export const shadows = {
  card: { boxShadow: '0 1px 2px rgba(17, 24, 39, 0.05)' },
  floating: { boxShadow: '0 6px 16px rgba(17, 24, 39, 0.22)' },
} satisfies Record<string, ViewStyle>;

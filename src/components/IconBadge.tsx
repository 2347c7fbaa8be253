import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, type ColorName } from '../theme/colors';
import { Icon, type IconName } from './Icon';

const TONES = {
  accent: { background: 'accent-soft', icon: 'accent' },
  approval: { background: 'approval-soft', icon: 'approval' },
  danger: { background: 'danger-tint', icon: 'danger' },
  due: { background: 'due-soft', icon: 'due' },
  neutral: { background: 'fill', icon: 'ink-soft' },
  paid: { background: 'paid-soft', icon: 'paid' },
  transit: { background: 'transit-soft', icon: 'transit' },
  warning: { background: 'warning-soft', icon: 'warning' },
} satisfies Record<string, { background: ColorName; icon: ColorName }>;

export type BadgeTone = keyof typeof TONES;

interface IconBadgeProps {
  icon: IconName;
  tone?: BadgeTone;
  size?: number;
}

export function IconBadge({ icon, tone = 'accent', size = 36 }: IconBadgeProps): ReactNode {
  const backgroundColor = colors[TONES[tone].background];
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={TONES[tone].icon} />
    </View>
  );
}

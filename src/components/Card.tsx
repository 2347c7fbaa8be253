import type { ReactNode } from 'react';
import { View } from 'react-native';

import { shadows } from '../theme/shadows';

interface CardProps {
  children: ReactNode;
  /** False for rows that bring their own padding. */
  isPadded?: boolean;
  className?: string;
}

export function Card({ children, isPadded = true, className = '' }: CardProps): ReactNode {
  return (
    <View
      style={shadows.card}
      className={`rounded-2xl border border-fill bg-surface ${isPadded ? 'p-4' : 'overflow-hidden'} ${className}`}
    >
      {children}
    </View>
  );
}

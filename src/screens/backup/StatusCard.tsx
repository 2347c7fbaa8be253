import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconBadge, type BadgeTone } from '../../components/IconBadge';

interface StatusCardProps {
  icon: IconName;
  tone: BadgeTone;
  title: string;
  subtitle?: string;
  message?: string;
  children?: ReactNode;
}

export function StatusCard({
  icon,
  tone,
  title,
  subtitle,
  message,
  children,
}: StatusCardProps): ReactNode {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3.5">
        <IconBadge icon={icon} tone={tone} size={52} />
        <View className="flex-1">
          <Text role="heading" aria-live="polite" className="text-lg font-bold text-ink">
            {title}
          </Text>
          {subtitle ? <Text className="text-sm text-muted">{subtitle}</Text> : null}
        </View>
      </View>
      {message ? <Text className="text-base text-ink-soft">{message}</Text> : null}
      {children}
    </Card>
  );
}

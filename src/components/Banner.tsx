import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { useIsCompact } from '../hooks/useIsCompact';
import { colors, type ColorName } from '../theme/colors';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import type { LabelledAction } from './Section';
import { TextButton } from './TextButton';

const TONES = {
  warning: { className: 'border-warning-light bg-warning-tint', color: 'warning' },
  info: { className: 'border-accent-soft bg-accent-tint', color: 'accent-strong' },
  danger: { className: 'border-danger-soft bg-danger-tint', color: 'danger-strong' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface BannerProps {
  icon: IconName;
  title?: string;
  message: string;
  tone?: keyof typeof TONES;
  action?: LabelledAction;
  onDismiss?: () => void;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'warning',
  action,
  onDismiss,
}: BannerProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { className, color } = TONES[tone];
  const textStyle = { color: colors[color] };
  return (
    <View className={`flex-row items-center gap-3 rounded-2xl border px-3.5 py-1.5 ${className}`}>
      <Icon name={icon} color={color} />
      <View className="flex-1 py-1.5">
        {title ? (
          <Text className="text-sm font-bold" style={textStyle}>
            {title}
          </Text>
        ) : null}
        <Text role={tone === 'danger' ? 'alert' : undefined} className="text-sm" style={textStyle}>
          {message}
        </Text>
        {action && isCompact && (
          <TextButton {...action} color={color} className="-mb-2.5 -mt-1 self-start" />
        )}
      </View>
      {action && !isCompact && <TextButton {...action} color={color} className="max-w-24" />}
      {onDismiss && (
        <View className="-mx-2">
          <IconButton icon="close" color={color} label={t('common.dismiss')} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconBadge, type BadgeTone } from './IconBadge';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** `danger` also colours the title. */
  tone?: BadgeTone;
}

interface ListRowProps extends RowContentProps {
  onPress: () => void;
  /** Replaces the chevron. Null shows nothing. */
  trailing?: ReactNode;
}

export const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 border-t border-fill px-4 py-3';

/** A row of a `RowGroup`. */
export function ListRow({ onPress, trailing, ...content }: ListRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:bg-canvas`}
    >
      <RowContent {...content} />
      {trailing === undefined ? <Icon name="chevron-forward" size={18} color="muted" /> : trailing}
    </Pressable>
  );
}

export function RowContent({ title, subtitle, icon, tone }: RowContentProps): ReactNode {
  return (
    <>
      {icon && <IconBadge icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text className={`text-base font-medium ${tone === 'danger' ? 'text-danger' : 'text-ink'}`}>
          {title}
        </Text>
        {subtitle ? <Text className="text-sm text-muted">{subtitle}</Text> : null}
      </View>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { IconButton } from './IconButton';

interface StackHeaderProps {
  title: string;
  backIcon?: 'arrow-back' | 'close';
  /** Replaces going back one screen. */
  onBack?: () => void;
  actions?: ReactNode;
  /** Shown below the title, such as a segmented control. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  backIcon = 'arrow-back',
  onBack,
  actions,
  children,
}: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <View className="min-h-14 flex-row items-center gap-1 px-2">
        <IconButton
          icon={backIcon}
          label={t(backIcon === 'close' ? 'common.close' : 'common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
        <Text
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="flex-1 text-xl font-bold text-ink"
        >
          {title}
        </Text>
        {actions}
      </View>
      {children ? <View className="gap-3 px-4 pb-3">{children}</View> : null}
    </>
  );
}

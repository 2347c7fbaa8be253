import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, Pressable, ScrollView, Text, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLocked } from '../hooks/useIsLocked';
import { IconButton } from './IconButton';
import { LockCover } from './LockCover';

const ANIMATION_DURATION_MS = 220;

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Called once the sheet is gone. iOS presents another sheet or picker only after that. */
  onHidden?: () => void;
  /** Stays between the title and the scrolling content, such as a search field. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Keeps the full height, for content whose length changes while the user types. */
  isFullHeight?: boolean;
  /** Mounted on each opening, so state inside starts afresh. */
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  onHidden,
  header,
  footer,
  isFullHeight = false,
  children,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isLocked = useIsLocked();
  // On iOS `onModalHide` precedes the native dismissal, which would close a picker opened by then.
  const hiddenHandler = Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden };
  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      customBackdrop={
        <Pressable aria-hidden accessible={false} onPress={onClose} className="flex-1 bg-ink" />
      }
      // A modal takes Android's back button from the lock screen, and closing would lose typed text.
      onBackButtonPress={isLocked ? BackHandler.exitApp : onClose}
      {...hiddenHandler}
      animationInTiming={ANIMATION_DURATION_MS}
      animationOutTiming={ANIMATION_DURATION_MS}
      backdropTransitionInTiming={ANIMATION_DURATION_MS}
      backdropTransitionOutTiming={ANIMATION_DURATION_MS}
      backdropOpacity={0.45}
      deviceHeight={frame.height}
      statusBarTranslucent
      style={{ margin: 0 }}
    >
      <LockCover>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          pointerEvents="box-none"
          style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 24 }}
        >
          <View
            className={`shrink rounded-t-3xl bg-surface ${isFullHeight ? 'grow' : ''}`}
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center gap-2 pb-1 pl-4 pr-2 pt-3">
              <Text
                role="heading"
                maxFontSizeMultiplier={1.5}
                className="flex-1 text-lg font-bold text-ink"
              >
                {title}
              </Text>
              <IconButton icon="close" color="muted" label={t('common.close')} onPress={onClose} />
            </View>
            {header ? <View className="px-4 pb-2">{header}</View> : null}
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-4 px-4 pb-4 pt-1"
            >
              {children}
            </ScrollView>
            {footer ? <View className="flex-row gap-3 px-4 pb-4">{footer}</View> : null}
          </View>
        </KeyboardAvoidingView>
      </LockCover>
    </Modal>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider as ToastQueueProvider } from 'react-native-toast-notifications';

import type { ToastData } from '../hooks/useToast';
import { shadows } from '../theme/shadows';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

/** Leaves the header's buttons uncovered. */
const HEADER_CLEARANCE = 60;

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ToastQueueProvider
      placement="top"
      offsetTop={insets.top + HEADER_CLEARANCE}
      animationDuration={150}
      // On iOS the swipe starts at any finger movement, which would cancel a tap on Undo.
      swipeEnabled={false}
      renderToast={({ message, data, onHide }) => (
        <ToastView message={message} onHide={onHide} {...(data as ToastData)} />
      )}
    >
      {children}
    </ToastQueueProvider>
  );
}

interface ToastViewProps extends ToastData {
  message: ReactNode;
  onHide: () => void;
}

function ToastView({ message, isError, onUndo, onHide }: ToastViewProps): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  return (
    <View
      style={[shadows.floating, { width: width - 32 }]}
      className={`min-h-12 flex-row items-center gap-2.5 rounded-2xl px-4 ${isError ? 'bg-danger-strong' : 'bg-ink'}`}
    >
      {isError && <Icon name="alert-circle" color="surface" />}
      <Text className="flex-1 py-3 text-sm font-medium text-surface">{message}</Text>
      {onUndo && (
        <TextButton
          label={t('common.undo')}
          color="accent-light"
          onPress={() => {
            onHide();
            onUndo();
          }}
        />
      )}
      {isError && <TextButton label={t('common.dismiss')} color="surface" onPress={onHide} />}
    </View>
  );
}

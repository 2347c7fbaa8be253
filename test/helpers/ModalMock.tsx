import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

/** Replaces the preset's mock, which never calls `onDismiss` as iOS does. */
export function ModalMock({ visible = true, onDismiss, ...props }: ModalProps): ReactNode {
  const wasVisibleRef = useRef(visible);
  const reportDismissal = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisibleRef.current && !visible) reportDismissal();
    wasVisibleRef.current = visible;
  }, [visible]);

  return visible ? <View {...props} /> : null;
}

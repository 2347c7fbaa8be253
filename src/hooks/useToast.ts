import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useToast as useToastQueue, type ToastOptions } from 'react-native-toast-notifications';

const MESSAGE_DURATION_MS = 3000;
const UNDO_DURATION_MS = 5000;
const UNTIL_DISMISSED = 0;

export interface ToastData {
  isError?: boolean;
  onUndo?: () => void;
}

export interface Toasts {
  showMessage(message: string): void;
  showUndo(message: string, onUndo: () => void): void;
  /** Stays until it is dismissed or replaced. */
  showError(message: string): void;
  /** Awaits `action`, shows `errorMessage` (a failed save by default) if it rejects, and returns whether it succeeded. */
  runOrShowError(action: () => Promise<unknown>, errorMessage?: string): Promise<boolean>;
}

/** An open bottom sheet covers toasts, so a sheet shows its errors inline. */
export function useToast(): Toasts {
  const { t } = useTranslation();
  const queue = useToastQueue();

  return useMemo(() => {
    function showToast(message: string, options: ToastOptions & { data: ToastData }): void {
      queue.hideAll();
      queue.show(message, options);
      AccessibilityInfo.announceForAccessibility(message);
    }
    function showError(message: string): void {
      showToast(message, { duration: UNTIL_DISMISSED, data: { isError: true } });
    }
    return {
      showMessage: (message) => showToast(message, { duration: MESSAGE_DURATION_MS, data: {} }),
      showUndo: (message, onUndo) =>
        showToast(message, { duration: UNDO_DURATION_MS, data: { onUndo } }),
      showError,
      async runOrShowError(action, errorMessage = t('common.saveFailed')) {
        try {
          await action();
          return true;
        } catch {
          showError(errorMessage);
          return false;
        }
      },
    };
  }, [queue, t]);
}

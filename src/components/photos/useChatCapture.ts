import { use, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { extractOrderDetails } from '../../domain/chat/extractOrderDetails';
import { MAX_CHAT_LENGTH, type OrderDetails } from '../../domain/chat/orderDetails';
import { formatCount } from '../../domain/money';
import { CurrencyContext } from '../../hooks/useFormatters';
import { useToast } from '../../hooks/useToast';
import { getLanguage } from '../../i18n/createI18n';
import { useServices } from '../../services/useServices';
import { useDeniedAccessDialog } from './useDeniedAccessDialog';

interface ChatCapture {
  scanScreenshot(): Promise<void>;
  pasteMessage(): Promise<void>;
  isScanning: boolean;
}

/** Reads order details from a screenshot or the clipboard, and reports every failure itself. */
export function useChatCapture(onDetails: (details: OrderDetails) => void): ChatCapture {
  const { t, i18n } = useTranslation();
  const { clipboard, clock, imagePicker, textRecognizer } = useServices();
  const currency = use(CurrencyContext);
  const toast = useToast();
  const showDeniedAccess = useDeniedAccessDialog();
  const [isScanning, setIsScanning] = useState(false);
  // State alone would let a double tap open two pickers before the next render.
  const isScanningRef = useRef(false);

  function offerDetails(lines: string[]): void {
    const details = extractOrderDetails(lines, new Date(clock.getTime()), currency);
    if (details.phones.length === 0) toast.showMessage(t('photos.noPhone'));
    onDetails(details);
  }

  async function readScreenshot(): Promise<void> {
    const result = await imagePicker.pickImage('library');
    if (result.status === 'denied') await showDeniedAccess('library');
    if (result.status !== 'picked') return;
    try {
      offerDetails(await textRecognizer.recognizeLines(result.uri));
    } finally {
      imagePicker.discardImage(result.uri);
    }
  }

  async function scanScreenshot(): Promise<void> {
    if (isScanningRef.current) return;
    isScanningRef.current = true;
    setIsScanning(true);
    await toast.runOrShowError(readScreenshot, t('photos.unreadable'));
    isScanningRef.current = false;
    setIsScanning(false);
  }

  async function readClipboard(): Promise<void> {
    const text = await clipboard.readText();
    if (text.length > MAX_CHAT_LENGTH) {
      const limit = formatCount(MAX_CHAT_LENGTH, getLanguage(i18n));
      return toast.showError(t('photos.messageTooLong', { limit }));
    }
    if (text.trim() === '') return toast.showMessage(t('photos.clipboardEmpty'));
    offerDetails([text]);
  }

  async function pasteMessage(): Promise<void> {
    await toast.runOrShowError(readClipboard, t('photos.clipboardFailed'));
  }

  return { scanScreenshot, pasteMessage, isScanning };
}

import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CurrencyContext } from '../hooks/useFormatters';
import { useToast } from '../hooks/useToast';
import { useServices } from '../services/useServices';
import { useDialog } from './DialogProvider';
import { IconButton } from './IconButton';

/** `phone` is a stored number: digits with an optional plus sign, and so safe in a URL. */
export function ContactButtons({ name, phone }: { name: string; phone: string }): ReactNode {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const dialog = useDialog();
  const toast = useToast();
  const isZaloOffered = use(CurrencyContext) === 'VND' && !phone.startsWith('+');

  function openUrl(url: string): void {
    void toast.runOrShowError(() => linkOpener.openUrl(url), t('common.linkFailed'));
  }

  async function sendMessage(): Promise<void> {
    if (!isZaloOffered) return openUrl(`sms:${phone}`);
    const url = await dialog.askChoice({
      title: t('common.message', { name }),
      options: [
        {
          value: `https://zalo.me/${phone}`,
          title: t('common.messageByZalo'),
          icon: 'chatbubbles-outline',
        },
        {
          value: `sms:${phone}`,
          title: t('common.messageBySms'),
          icon: 'chatbox-outline',
          tone: 'paid',
        },
      ],
    });
    if (url) openUrl(url);
  }

  return (
    <View className="flex-row gap-2">
      <IconButton
        icon="call-outline"
        variant="outlined"
        label={t('common.call', { name })}
        onPress={() => openUrl(`tel:${phone}`)}
      />
      <IconButton
        icon="chatbubble-outline"
        variant="outlined"
        label={t('common.message', { name })}
        onPress={sendMessage}
      />
    </View>
  );
}

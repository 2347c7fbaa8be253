import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '../../components/Button';
import { useChatCapture } from '../../components/photos/useChatCapture';
import { listChatSuggestions } from '../../domain/orderDraft/chat';
import { ChatChips } from './ChatChips';
import { useDraftForm } from './DraftFormContext';

export function ChatCapture(): ReactNode {
  const { t } = useTranslation();
  const { draft, setFields } = useDraftForm();
  const { scanScreenshot, pasteMessage, isScanning } = useChatCapture((details) => {
    if (listChatSuggestions(details).length === 0) return;
    Keyboard.dismiss();
    setFields({ chatDetails: details });
  });
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="tinted"
          size="medium"
          icon="scan-outline"
          label={t('chat.scan')}
          isBusy={isScanning}
          className="grow"
          onPress={scanScreenshot}
        />
        <Button
          variant="tinted"
          size="medium"
          icon="clipboard-outline"
          label={t('chat.paste')}
          className="grow"
          onPress={pasteMessage}
        />
      </View>
      {draft.chatDetails && <ChatChips suggestions={listChatSuggestions(draft.chatDetails)} />}
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import type { Invite } from '../../api/staff/staff.types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useDialog } from '../../components/DialogProvider';
import { useFormatters } from '../../hooks/useFormatters';
import { useShop } from '../../hooks/useShop';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/useServices';
import { useRevokeInviteMutation } from '../../store/staffRoster';
import { useRequestToast } from '../signIn/useRequestToast';

export function InviteCard({ invite: { code, expiresAt } }: { invite: Invite }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatDay, formatTime } = useFormatters();
  const { fileSharer } = useServices();
  const shop = useShop();
  const dialog = useDialog();
  const toast = useToast();
  const runRequest = useRequestToast();
  const [revokeInvite, { isLoading: isRevoking }] = useRevokeInviteMutation();

  function shareInvite(): void {
    const text = t('staff.invite.shareText', {
      shop: shop.name,
      code,
      time: formatDateTime(expiresAt),
    });
    void toast.runOrShowError(() => fileSharer.shareText(text), t('common.shareFailed'));
  }

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await dialog.askConfirmation({
      title: t('staff.invite.revokeTitle', { code }),
      message: t('staff.invite.revokeMessage'),
      confirmLabel: t('staff.invite.revoke'),
      cancelLabel: t('staff.invite.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await runRequest(revokeInvite(code));
  }

  return (
    <Card className="gap-3">
      <View className="items-center gap-1 rounded-xl bg-accent-tint px-3 py-4">
        <Text
          selectable
          maxFontSizeMultiplier={1.2}
          className="text-3xl font-bold tracking-[8px] text-accent-strong"
        >
          {code}
        </Text>
        <Text className="text-center text-sm text-ink-soft">
          {t('staff.invite.expires', { time: formatTime(expiresAt), day: formatDay(expiresAt) })}
        </Text>
      </View>
      <View className="flex-row gap-2.5">
        <Button
          label={t('staff.invite.revoke')}
          variant="secondary"
          size="medium"
          className="flex-1"
          isBusy={isRevoking}
          onPress={confirmRevocation}
        />
        <Button
          label={t('staff.invite.share')}
          icon="share-outline"
          variant="tinted"
          size="medium"
          className="flex-1"
          onPress={shareInvite}
        />
      </View>
    </Card>
  );
}

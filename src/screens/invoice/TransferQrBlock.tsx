import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { describeBankAccount } from '../../domain/bankAccount';
import type { TransferQr } from '../../domain/transferRequest';

const QR_SIZE = 184;

/** The account and note are printed too, since some banking apps ignore the note in the code. */
export function TransferQrBlock({ qr, caption }: { qr: TransferQr; caption: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-0.5">
      <Text className="text-center text-sm font-medium text-ink-soft">{caption}</Text>
      {/* The padding is the code's quiet zone of four modules. */}
      <View
        accessible
        role="img"
        aria-label="VietQR"
        className="my-1.5 rounded-2xl border border-line bg-surface p-[18px]"
      >
        <QRCode value={qr.payload} size={QR_SIZE} />
      </View>
      <Text className="text-center text-sm font-bold text-ink">
        {describeBankAccount(qr.bankAccount)}
      </Text>
      <Text className="text-center text-sm text-ink-soft">{qr.bankAccount.accountName}</Text>
      <Text className="text-center text-sm text-ink-soft">
        {t('invoice.note', { note: qr.note })}
      </Text>
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { QrErrorCode } from '../../domain/transferRequest';
import { TRANSFER_LIMIT } from '../../domain/vietqr';
import { useFormatters } from '../../hooks/useFormatters';

const BANK_ERROR_CODES: QrErrorCode[] = ['no_bank_account', 'invalid_bin', 'invalid_account'];

interface QrErrorBannerProps {
  errorCode: QrErrorCode;
  /** Absent for staff, who cannot change the bank details. */
  onOpenBankDetails?: () => void;
}

export function QrErrorBanner({ errorCode, onOpenBankDetails }: QrErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isBankError = BANK_ERROR_CODES.includes(errorCode);
  const label = t(
    errorCode === 'no_bank_account' ? 'invoice.addBankAccount' : 'invoice.checkBankAccount',
  );
  return (
    <Banner
      icon="qr-code-outline"
      tone={isBankError || errorCode === 'invalid_amount' ? 'warning' : 'info'}
      message={t(`invoice.errorCode.${errorCode}`, { limit: formatMoney(TRANSFER_LIMIT) })}
      action={isBankError && onOpenBankDetails ? { label, onPress: onOpenBankDetails } : undefined}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { QrObstacle } from '../../domain/transferRequest';
import { TRANSFER_LIMIT } from '../../domain/vietqr';
import { useFormatters } from '../../hooks/useFormatters';

const BANK_OBSTACLES: QrObstacle[] = ['no_bank_account', 'invalid_bin', 'invalid_account'];

interface QrObstacleBannerProps {
  obstacle: QrObstacle;
  /** Absent for staff, who cannot change the bank details. */
  onOpenBankDetails?: () => void;
}

export function QrObstacleBanner({
  obstacle,
  onOpenBankDetails,
}: QrObstacleBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isBankObstacle = BANK_OBSTACLES.includes(obstacle);
  const label = t(
    obstacle === 'no_bank_account' ? 'invoice.addBankAccount' : 'invoice.checkBankAccount',
  );
  return (
    <Banner
      icon="qr-code-outline"
      tone={isBankObstacle || obstacle === 'invalid_amount' ? 'warning' : 'info'}
      message={t(`invoice.obstacle.${obstacle}`, { limit: formatMoney(TRANSFER_LIMIT) })}
      action={
        isBankObstacle && onOpenBankDetails ? { label, onPress: onOpenBankDetails } : undefined
      }
    />
  );
}

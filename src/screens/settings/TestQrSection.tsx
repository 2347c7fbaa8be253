import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { createBankAccountSchema } from '../../domain/shopForms';
import { createTransferRequest } from '../../domain/transferRequest';
import { useInputContext } from '../../hooks/useInputContext';
import { QrErrorBanner } from '../invoice/QrErrorBanner';
import { TransferQrBlock } from '../invoice/TransferQrBlock';
import type { BankAccountForm } from './useShopForms';

/** Above the smallest transfer that banks accept. */
const TEST_AMOUNT = 10_000;
const TEST_NOTE = 'Posybook';

/** Follows the form, so the account can be checked before it is saved. */
export function TestQrSection({ form }: { form: BankAccountForm }): ReactNode {
  const { t } = useTranslation();
  const context = useInputContext();
  const { data: bankAccount } = createBankAccountSchema(context).safeParse(
    useWatch({ control: form.control }),
  );
  if (!bankAccount) return null;

  const request = createTransferRequest(
    { currency: context.currency, bankAccount },
    TEST_AMOUNT,
    TEST_NOTE,
  );
  if ('errorCode' in request) return <QrErrorBanner errorCode={request.errorCode} />;
  return (
    <Section title={t('invoice.testTitle')}>
      <Card>
        <TransferQrBlock qr={request.qr} caption={t('invoice.testMessage')} />
      </Card>
    </Section>
  );
}

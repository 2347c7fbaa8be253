import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DepositCard } from './DepositCard';
import { DraftField } from './DraftField';
import { useDraftForm } from './DraftFormContext';
import { PastTimeWarning } from './DueTimeCard';
import { TotalCard } from './TotalCard';

export function PaymentStep(): ReactNode {
  const { t } = useTranslation();
  const { draft, setFields } = useDraftForm();
  return (
    <>
      <PastTimeWarning />
      <TotalCard />
      <DepositCard />
      <DraftField
        path="note"
        label={t('wizard.note')}
        placeholder={t('wizard.notePlaceholder')}
        multiline
        value={draft.note}
        onChangeText={(note) => setFields({ note })}
      />
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { useQueueInvoiceSentMutation } from '../../store/jobs';
import { toJobReference, type BoardJob, type JobBoard } from '../../sync/staff/jobBoard';
import { createJobInvoice } from '../../sync/staff/jobViews';
import { InvoiceView } from '../invoice/InvoiceView';
import { JobBoundary } from './JobBoundary';

export function JobInvoiceScreen({ route }: ScreenProps<'JobInvoice'>): ReactNode {
  const { t } = useTranslation();
  const [queueInvoiceSent] = useQueueInvoiceSentMutation();

  function renderInvoice(job: BoardJob, board: JobBoard): ReactNode {
    const invoice = createJobInvoice(board, job);
    if (invoice)
      return (
        <InvoiceView
          invoice={invoice}
          onShared={() => queueInvoiceSent(toJobReference(job)).unwrap()}
        />
      );
    return (
      <Screen header={<StackHeader title={t('invoice.title')} />}>
        <EmptyState
          icon="lock-closed-outline"
          tone="neutral"
          title={t('staff.jobs.invoiceUnavailableTitle')}
          message={t('staff.jobs.invoiceUnavailableMessage')}
        />
      </Screen>
    );
  }
  return <JobBoundary jobId={route.params.jobId}>{renderInvoice}</JobBoundary>;
}

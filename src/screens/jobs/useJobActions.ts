import { useTranslation } from 'react-i18next';

import { getNextStatus, getPreviousStatus, type StatusChange } from '../../domain/status';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/useServices';
import { useQueueStatusChangeMutation } from '../../store/jobs';
import type { BoardJob } from '../../sync/staff/jobBoard';

interface JobActions {
  /** Gives a haptic tick and offers Undo. */
  advanceJob(job: BoardJob): Promise<void>;
  undoLastStep(job: BoardJob): Promise<void>;
}

export function useJobActions(): JobActions {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatStatus } = useFormatters();
  const toast = useToast();
  const checkDoubleTap = useDoubleTapGuard();
  const [queueStatusChange] = useQueueStatusChangeMutation();

  async function queueChange(change: StatusChange): Promise<boolean> {
    const { data: isQueued, error } = await queueStatusChange(change);
    if (isQueued) haptics.playTick();
    else if (error) toast.showError(t('common.saveFailed'));
    else toast.showMessage(t('status.changedElsewhere'));
    return isQueued === true;
  }

  return {
    async advanceJob({ id: orderId, status: fromStatus, details }) {
      const toStatus = getNextStatus(fromStatus);
      if (toStatus === null || checkDoubleTap()) return;
      if (!(await queueChange({ orderId, fromStatus, toStatus }))) return;
      const status = formatStatus(toStatus, details.fulfilment);
      toast.showUndo(t('status.changed', { number: details.displayNumber, status }), () =>
        queueChange({ orderId, fromStatus: toStatus, toStatus: fromStatus }),
      );
    },
    async undoLastStep({ id: orderId, status: fromStatus }) {
      const toStatus = getPreviousStatus(fromStatus);
      if (toStatus !== null && !checkDoubleTap())
        await queueChange({ orderId, fromStatus, toStatus });
    },
  };
}

import { PROGRESS_STATUSES, type ProgressStatus } from './status';

/** An assigned order's status on the owner's device, and the last one known from the server. */
interface PublishedStatus {
  localStatus: ProgressStatus;
  /** Differs from `localStatus` while a change of the owner is unsent. */
  serverStatus: ProgressStatus;
}

/**
 * Follows one event of the server's feed. When the owner and a staff member both moved the order,
 * the later stage wins, so neither side's stale change undoes Delivered.
 */
export function followStatusEvent(
  { localStatus, serverStatus }: PublishedStatus,
  event: { fromStatus: ProgressStatus; toStatus: ProgressStatus; isByStaff: boolean },
): PublishedStatus {
  // A new phone reads the feed from its start, so it meets steps that the job has since passed.
  const isOutdated =
    event.fromStatus !== serverStatus && isLaterStage(serverStatus, event.toStatus);
  if (isOutdated) return { localStatus, serverStatus };

  const hasUnsentChange = localStatus !== serverStatus;
  const isAdopted =
    !hasUnsentChange || (event.isByStaff && isLaterStage(event.toStatus, localStatus));
  return { localStatus: isAdopted ? event.toStatus : localStatus, serverStatus: event.toStatus };
}

/** Tells whether the owner's unsent change replaces `currentStatus`, which the server holds now. */
export function shouldSendStatus(
  localStatus: ProgressStatus,
  knownServerStatus: ProgressStatus | null,
  currentStatus: ProgressStatus,
): boolean {
  return currentStatus === knownServerStatus
    ? localStatus !== currentStatus
    : isLaterStage(localStatus, currentStatus);
}

function isLaterStage(status: ProgressStatus, otherStatus: ProgressStatus): boolean {
  return PROGRESS_STATUSES.indexOf(status) > PROGRESS_STATUSES.indexOf(otherStatus);
}

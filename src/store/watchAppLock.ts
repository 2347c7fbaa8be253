import { MINUTE_MS } from '../domain/dates';
import type { Unsubscribe } from '../services/device';
import type { Services } from '../services/services';

/** A share sheet can lead into another app, so its exemption from locking is limited. */
export const SYSTEM_UI_TIMEOUT_MS = 2 * MINUTE_MS;

interface AppLockListener {
  onLock(): void;
  /** The app is locked and in the foreground. Called once for each opening. */
  onPromptDue(): void;
  /** True while the app switcher may show the app. */
  onObscuredChange(isObscured: boolean): void;
}

/**
 * Locks when the app enters the background, unless system UI that the app opened sent it there,
 * as Android's pickers and passcode screen do.
 */
export function watchAppLock(
  {
    appStateMonitor,
    clock,
    systemUiMonitor,
  }: Pick<Services, 'appStateMonitor' | 'clock' | 'systemUiMonitor'>,
  isLockedAtStart: boolean,
  listener: AppLockListener,
): Unsubscribe {
  let isPromptDue = isLockedAtStart;
  let exemptSince: number | null = null;

  function lockApp(): void {
    isPromptDue = true;
    listener.onLock();
  }

  function handleForeground(): void {
    // The absolute value also catches a clock that was set back.
    if (exemptSince !== null && Math.abs(clock.getTime() - exemptSince) > SYSTEM_UI_TIMEOUT_MS)
      lockApp();
    exemptSince = null;
    listener.onObscuredChange(false);
    if (isPromptDue) listener.onPromptDue();
    isPromptDue = false;
  }

  if (appStateMonitor.getState() === 'active') handleForeground();
  return appStateMonitor.subscribe((state) => {
    if (state === 'active') return handleForeground();
    const isExempt = systemUiMonitor.isOpen();
    if (state === 'background' || !isExempt) listener.onObscuredChange(true);
    if (state === 'inactive') return;
    if (isExempt) exemptSince ??= clock.getTime();
    else lockApp();
  });
}

import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../../services/useServices';
import { useUnlockAppMutation, type UnlockOutcome } from '../../store/appLock';
import { watchAppLock } from '../../store/watchAppLock';

type LockStatus = 'locked' | UnlockOutcome;

export interface AppLock {
  status: LockStatus;
  isObscured: boolean;
  isPrompting: boolean;
  requestUnlock(): Promise<void>;
  dismissNotice(): void;
}

/** Starts locked if `isEnabled` is true on the first render. Enabling it later locks nothing yet. */
export function useAppLock(isEnabled: boolean): AppLock {
  const services = useServices();
  const [status, setStatus] = useState<LockStatus>(isEnabled ? 'locked' : 'unlocked');
  const [isObscured, setIsObscured] = useState(false);
  const [unlockApp, { isLoading: isPrompting }] = useUnlockAppMutation();

  async function requestUnlock(): Promise<void> {
    if (isPrompting) return;
    const { data: outcome = 'denied' } = await unlockApp();
    setStatus(outcome);
  }

  const checkIsLocked = useEffectEvent(() => status === 'locked');
  const onPromptDue = useEffectEvent(requestUnlock);

  useEffect(() => {
    if (!isEnabled) return;
    void services.appSwitcherGuard.setEnabled(true);
    const stopWatching = watchAppLock(services, checkIsLocked(), {
      onLock() {
        Keyboard.dismiss();
        setStatus('locked');
      },
      onPromptDue: () => void onPromptDue(),
      onObscuredChange: setIsObscured,
    });
    return () => {
      stopWatching();
      setIsObscured(false);
      void services.appSwitcherGuard.setEnabled(false);
    };
  }, [isEnabled, services]);

  return {
    status,
    isObscured,
    isPrompting,
    requestUnlock,
    dismissNotice: () => setStatus('unlocked'),
  };
}

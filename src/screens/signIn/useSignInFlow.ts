import type { SerializedError } from '@reduxjs/toolkit';
import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestNotificationPermissionMutation } from '../../store/reminders/notificationPermission';
import {
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
} from '../../store/staffAccount';
import { describeRequestError } from './describeRequestError';

export interface SignInFlow {
  /** The address that a code was sent to, while the code step is shown. */
  pendingEmail: string | null;
  isBusy: boolean;
  error: string | null;
  /** An address that was verified a moment ago needs no second code. */
  submitEmail(email: string): Promise<void>;
  submitCode(code: string): Promise<void>;
  resendCode(): Promise<boolean>;
}

/** Email, one-time code, then `startSession`. When that fails, the form returns with the reason. */
export function useSignInFlow(startSession: () => Promise<unknown>): SignInFlow {
  const { t } = useTranslation();
  const [requestCode] = useRequestSignInCodeMutation();
  const [verifyCode] = useVerifySignInCodeMutation();
  const [requestNotificationPermission] = useRequestNotificationPermissionMutation();
  const [pendingEmail, setPendingEmail] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const isBusyRef = useRef(false);
  const verifiedEmailRef = useRef<string | null>(null);

  usePreventRemove(pendingEmail !== null && !isBusy, () => {
    setPendingEmail(null);
    setError(null);
  });

  async function runStep(step: () => Promise<unknown>): Promise<boolean> {
    if (isBusyRef.current) return false;
    isBusyRef.current = true;
    setIsBusy(true);
    setError(null);
    try {
      await step();
      return true;
    } catch (stepError) {
      setError(describeRequestError(stepError as SerializedError, t));
      return false;
    } finally {
      isBusyRef.current = false;
      setIsBusy(false);
    }
  }

  async function finishSignIn(): Promise<void> {
    try {
      await startSession();
      void requestNotificationPermission();
    } catch (sessionError) {
      if ((sessionError as SerializedError).code === 'unauthorized')
        verifiedEmailRef.current = null;
      throw sessionError;
    } finally {
      setPendingEmail(null);
    }
  }

  async function sendCode(email: string): Promise<void> {
    await requestCode(email).unwrap();
    setPendingEmail(email);
  }

  return {
    pendingEmail,
    isBusy,
    error,
    async submitEmail(email) {
      await runStep(() => (email === verifiedEmailRef.current ? finishSignIn() : sendCode(email)));
    },
    async submitCode(code) {
      if (pendingEmail === null) return;
      await runStep(async () => {
        await verifyCode({ email: pendingEmail, code }).unwrap();
        verifiedEmailRef.current = pendingEmail;
        await finishSignIn();
      });
    },
    resendCode: async () => pendingEmail !== null && runStep(() => sendCode(pendingEmail)),
  };
}

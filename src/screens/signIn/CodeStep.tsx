import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '../../api/auth/auth.types';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/Field';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { TextButton } from '../../components/TextButton';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/useServices';
import { CodeInput } from './CodeInput';
import { StepHeading } from './StepHeading';
import type { SignInFlow } from './useSignInFlow';

const RESEND_DELAY_MS = 30_000;

export function CodeStep({ title, flow }: { title: string; flow: SignInFlow }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const [code, setCode] = useState('');
  const [remainingSeconds, restartCountdown] = useCountdown(RESEND_DELAY_MS);

  function changeCode(newCode: string): void {
    setCode(newCode);
    if (newCode.length === SIGN_IN_CODE_LENGTH && newCode !== code) void flow.submitCode(newCode);
  }

  async function resendCode(): Promise<void> {
    if (!(await flow.resendCode())) return;
    setCode('');
    restartCountdown();
    toast.showMessage(t('staff.signIn.resent'));
  }

  const isComplete = code.length === SIGN_IN_CODE_LENGTH;
  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={
        <Button
          label={t('staff.signIn.verify')}
          className="flex-1"
          isDisabled={!isComplete}
          isBusy={flow.isBusy}
          onPress={() => flow.submitCode(code)}
        />
      }
    >
      <StepHeading
        icon="mail-open-outline"
        title={t('staff.signIn.codeTitle')}
        message={t('staff.signIn.codeMessage', {
          email: flow.pendingEmail ?? '',
          minutes: SIGN_IN_CODE_LIFETIME_MINUTES,
        })}
      />
      <CodeInput
        label={t('staff.signIn.code')}
        value={code}
        hasError={isComplete && flow.error !== null}
        onChange={changeCode}
      />
      {flow.error !== null && <FieldError message={flow.error} />}
      {remainingSeconds > 0 ? (
        <Text className="py-3 text-center text-sm text-muted">
          {t('staff.signIn.resendIn', { seconds: remainingSeconds })}
        </Text>
      ) : (
        <TextButton label={t('staff.signIn.resend')} onPress={resendCode} />
      )}
    </Screen>
  );
}

/** Reads the clock on each tick, since timers stop while the user is in the mail app. */
function useCountdown(durationMs: number): [remainingSeconds: number, restart: () => void] {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getTime());
  const [endTime, setEndTime] = useState(now + durationMs);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getTime()), 1000);
    return () => clearInterval(timer);
  }, [clock]);
  return [Math.ceil((endTime - now) / 1000), () => setEndTime(now + durationMs)];
}

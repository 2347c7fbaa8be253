import type {
  AppSwitcherGuard,
  AuthenticationResult,
  BiometricAuthenticator,
} from '../../src/services/appLock';

export interface FakeBiometricAuthenticator extends BiometricAuthenticator {
  isEnrolled: boolean;
  /** The answer to each prompt. Null keeps the prompt open until `answerPrompt`. */
  result: AuthenticationResult | null;
  promptCount: number;
  answerPrompt(result: AuthenticationResult): void;
}

export function createFakeBiometricAuthenticator(): FakeBiometricAuthenticator {
  let resolvePrompt: ((result: AuthenticationResult) => void) | undefined;
  const authenticator: FakeBiometricAuthenticator = {
    isEnrolled: true,
    result: 'success',
    promptCount: 0,
    answerPrompt: (result) => resolvePrompt?.(result),
    hasEnrolledBiometrics: async () => authenticator.isEnrolled,
    async authenticate() {
      authenticator.promptCount++;
      return authenticator.result ?? new Promise((resolve) => (resolvePrompt = resolve));
    },
  };
  return authenticator;
}

export function createFakeAppSwitcherGuard(): AppSwitcherGuard & { isEnabled: boolean } {
  const guard = {
    isEnabled: false,
    setEnabled: async (isEnabled: boolean): Promise<void> => void (guard.isEnabled = isEnabled),
  };
  return guard;
}

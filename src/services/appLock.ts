/** `no_device_lock`: the phone has no passcode, so it cannot identify its owner. */
export type AuthenticationResult = 'success' | 'failure' | 'no_device_lock';

export interface BiometricAuthenticator {
  hasEnrolledBiometrics(): Promise<boolean>;
  /** Asks for biometrics, with the device passcode as fallback. Cancelling is a `failure`. */
  authenticate(prompt: { message: string; cancelLabel: string }): Promise<AuthenticationResult>;
}

export interface AppSwitcherGuard {
  /** Hides the app's snapshot in the app switcher. On Android it also blocks screenshots. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

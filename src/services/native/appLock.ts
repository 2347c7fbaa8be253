import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AppSwitcherGuard, BiometricAuthenticator } from '../appLock';

const MAX_BLUR_INTENSITY = 1;

export const biometricAuthenticator: BiometricAuthenticator = {
  hasEnrolledBiometrics: isEnrolledAsync,
  async authenticate({ message, cancelLabel }) {
    const { success } = await authenticateAsync({
      promptMessage: message,
      cancelLabel,
      requireConfirmation: false,
    });
    if (success) return 'success';
    return (await getEnrolledLevelAsync()) === SecurityLevel.NONE ? 'no_device_lock' : 'failure';
  },
};

export const appSwitcherGuard: AppSwitcherGuard = {
  setEnabled(isEnabled) {
    if (Platform.OS === 'android') {
      return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};

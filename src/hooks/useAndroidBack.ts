import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Runs `onBack` instead of leaving the focused screen. Null keeps the default behaviour. */
export function useAndroidBack(onBack: (() => void) | null): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !onBack) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}

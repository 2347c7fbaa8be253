import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParamList } from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** For navigation that starts outside a screen, such as a tap on a notification. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();

type RootStack = typeof Stack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}

import { CommonActions, StackActions } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import type { NavigationTarget } from '../../domain/notification';
import { useIsLocked } from '../../hooks/useIsLocked';
import { navigationRef } from '../../navigation/stack';
import type { RootStackParamList } from '../../navigation/types';
import { useServices } from '../../services/useServices';

/** Opens what a tapped notification or widget names, once the app is unlocked and can navigate. */
export function TapNavigator(): null {
  const { notificationScheduler, widgetPublisher } = useServices();
  const isLocked = useIsLocked();
  const pendingTarget = useRef<NavigationTarget | null>(null);

  useEffect(() => {
    function openPendingTarget(): void {
      const target = pendingTarget.current;
      if (!target || isLocked || !navigationRef.isReady()) return;
      pendingTarget.current = null;
      openTarget(target);
    }
    function handleTap(target: NavigationTarget): void {
      pendingTarget.current = target;
      openPendingTarget();
    }
    const stopFunctions = [
      navigationRef.addListener('ready', openPendingTarget),
      notificationScheduler.subscribeToTaps(handleTap),
      widgetPublisher.subscribeToTaps(handleTap),
    ];
    openPendingTarget();
    return () => stopFunctions.forEach((stopListening) => stopListening());
  }, [isLocked, notificationScheduler, widgetPublisher]);

  return null;
}

function openTarget(target: NavigationTarget): void {
  const routeNames = navigationRef.getRootState()?.routeNames ?? [];
  const { name, params } = getRoute(target, routeNames.includes('Jobs'));
  // A notification can outlive its screen, for example when a member of staff has left the shop.
  if (!routeNames.includes(name)) return;
  if (target.type === 'home') {
    navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true }));
    return;
  }
  const currentRoute = navigationRef.getCurrentRoute();
  const isAlreadyOpen =
    currentRoute?.name === name && JSON.stringify(currentRoute.params) === JSON.stringify(params);
  // Pushing keeps whatever the user was doing underneath.
  if (!isAlreadyOpen) navigationRef.dispatch(StackActions.push(name, params));
}

function getRoute(
  target: NavigationTarget,
  isStaffPhone: boolean,
): { name: keyof RootStackParamList; params?: object } {
  switch (target.type) {
    case 'home':
      return isStaffPhone ? { name: 'Jobs' } : { name: 'Tabs', params: { screen: 'Today' } };
    case 'debts':
      return { name: 'Debts' };
    case 'order':
      return { name: 'OrderDetail', params: { orderId: target.orderId } };
    case 'job':
      return { name: 'JobDetail', params: { jobId: target.jobId } };
  }
}

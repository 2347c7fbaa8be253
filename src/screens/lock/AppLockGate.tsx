import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';

import { LockCover } from '../../components/LockCover';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { LockContext } from '../../hooks/useIsLocked';
import { useGetIsAppLockOnQuery } from '../../store/appLock';
import { LockScreen } from './LockScreen';
import { useAppLock } from './useAppLock';

/** With app lock on, `children` mount after the first unlock and are hidden at each relock. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const query = useGetIsAppLockOnQuery();
  if (query.data === undefined) {
    return (
      <Screen layout="fill">
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      </Screen>
    );
  }
  return <LockProvider isEnabled={query.data}>{children}</LockProvider>;
}

function LockProvider({
  isEnabled,
  children,
}: {
  isEnabled: boolean;
  children: ReactNode;
}): ReactNode {
  const { isObscured, ...lock } = useAppLock(isEnabled);
  const isLocked = lock.status !== 'unlocked';
  const [hasUnlocked, setHasUnlocked] = useState(!isLocked);
  if (!isLocked && !hasUnlocked) setHasUnlocked(true);

  // Android's back button would otherwise leave screens behind the cover.
  useEffect(() => {
    if (!isLocked || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isLocked]);

  const cover = isLocked || isObscured ? <LockScreen {...lock} /> : null;
  return (
    <LockContext value={{ isLocked, cover }}>
      <LockCover>{hasUnlocked ? children : null}</LockCover>
    </LockContext>
  );
}

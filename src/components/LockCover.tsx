import { use, type ReactNode } from 'react';
import { View } from 'react-native';

import { LockContext } from '../hooks/useIsLocked';

/**
 * Hides `children` behind the lock screen and keeps them mounted, so typed text survives a relock.
 * A `Modal` draws above the app's own cover, so each one wraps its content in a `LockCover` too.
 */
export function LockCover({ children }: { children: ReactNode }): ReactNode {
  const { cover } = use(LockContext);
  const isCovered = cover !== null;
  return (
    <>
      <View
        // Flattening would move the native children each time the props below change.
        collapsable={false}
        aria-hidden={isCovered}
        pointerEvents={isCovered ? 'none' : 'box-none'}
        style={{ flex: 1, opacity: isCovered ? 0 : 1 }}
      >
        {children}
      </View>
      {isCovered && <View className="absolute inset-0">{cover}</View>}
    </>
  );
}

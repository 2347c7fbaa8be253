import { createContext, use, type ReactNode } from 'react';

export interface LockState {
  isLocked: boolean;
  /** What `LockCover` draws over the app. Null while the app may be seen. */
  cover: ReactNode;
}

export const LockContext = createContext<LockState>({ isLocked: false, cover: null });

export function useIsLocked(): boolean {
  return use(LockContext).isLocked;
}

import { useIsFocused } from '@react-navigation/native';

/** Query options for a costly query: its screen keeps the last result and reads again on return. */
export function useSkipWhenHidden(): { skip: boolean } {
  return { skip: !useIsFocused() };
}

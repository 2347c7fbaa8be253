import { waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../src/navigation/stack';

/** Opens a screen directly, for a test that is not about the way there. */
export async function openScreen(name: string, params?: object): Promise<void> {
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } });
}

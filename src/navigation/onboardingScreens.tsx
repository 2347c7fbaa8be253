import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { ShopSetupScreen } from '../screens/onboarding/ShopSetupScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { Stack } from './stack';

export const ONBOARDING_SCREENS = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="ShopSetup" component={ShopSetupScreen} />
    <Stack.Screen name="Restore" component={RestoreScreen} navigationKey="onboarding" />
  </>
);

import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { ShopSetupScreen } from '../screens/onboarding/ShopSetupScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { JoinShopScreen } from '../screens/signIn/JoinShopScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { Stack } from './stack';

export const ONBOARDING_SCREENS = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="ShopSetup" component={ShopSetupScreen} />
    <Stack.Screen name="Restore" component={RestoreScreen} navigationKey="onboarding" />
    <Stack.Screen name="JoinShop" component={JoinShopScreen} />
    <Stack.Screen name="StaffSignIn" component={SignInScreen} navigationKey="onboarding" />
  </>
);

import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { ShopSetupScreen } from '../screens/onboarding/ShopSetupScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { JoinShopScreen } from '../screens/signIn/JoinShopScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { Stack } from './stack';

export const ONBOARDING_SCREENS = (
  <>
    <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
    <Stack.Screen name="ShopSetup" getComponent={() => ShopSetupScreen} />
    <Stack.Screen name="Restore" getComponent={() => RestoreScreen} navigationKey="onboarding" />
    <Stack.Screen name="JoinShop" getComponent={() => JoinShopScreen} />
    <Stack.Screen name="StaffSignIn" getComponent={() => SignInScreen} navigationKey="onboarding" />
  </>
);

import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { QueryBoundary } from '../components/QueryBoundary';
import { Screen } from '../components/Screen';
import { DEFAULT_CURRENCY } from '../domain/shop';
import { CurrencyContext } from '../hooks/useFormatters';
import { ShopContext } from '../hooks/useShop';
import { TapNavigator } from '../screens/reminders/TapNavigator';
import { useGetShopQuery } from '../store/shop';
import { useGetStaffSessionQuery } from '../store/staffAccount';
import { colors } from '../theme/colors';
import { ONBOARDING_SCREENS } from './onboardingScreens';
import { OWNER_SCREENS } from './ownerScreens';
import { navigationRef, Stack } from './stack';
import { STAFF_SCREENS } from './staffScreens';
import { useScreenViewCounter } from './useScreenViewCounter';

const THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.canvas },
};

export function RootNavigator(): ReactNode {
  const shopQuery = useGetShopQuery();
  const countScreenView = useScreenViewCounter();
  const isStaff = useGetStaffSessionQuery().data?.role === 'staff';
  const shop = shopQuery.data;
  if (shop === undefined) {
    return (
      <Screen layout="fill">
        <QueryBoundary query={shopQuery}>{() => null}</QueryBoundary>
      </Screen>
    );
  }
  const screensWithoutShop = isStaff ? STAFF_SCREENS : ONBOARDING_SCREENS;
  return (
    <ShopContext value={shop}>
      <CurrencyContext value={shop?.currency ?? DEFAULT_CURRENCY}>
        <NavigationContainer
          ref={navigationRef}
          theme={THEME}
          onReady={countScreenView}
          onStateChange={countScreenView}
          documentTitle={{ enabled: false }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {shop ? OWNER_SCREENS : screensWithoutShop}
          </Stack.Navigator>
          <TapNavigator />
        </NavigationContainer>
      </CurrencyContext>
    </ShopContext>
  );
}

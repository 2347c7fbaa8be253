import { OrderDetailScreen } from '../screens/orderDetail/OrderDetailScreen';
import { BankDetailsScreen } from '../screens/settings/BankDetailsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShopProfileScreen } from '../screens/settings/ShopProfileScreen';
import { OwnerTabs } from './OwnerTabs';
import { Stack } from './stack';

export const OWNER_SCREENS = (
  <>
    <Stack.Screen name="Tabs" component={OwnerTabs} />
    <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="ShopProfile" component={ShopProfileScreen} />
    <Stack.Screen name="BankDetails" component={BankDetailsScreen} />
  </>
);

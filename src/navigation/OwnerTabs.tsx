import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { CustomersScreen } from '../screens/customers/CustomersScreen';
import { ShoppingListScreen } from '../screens/shopping/ShoppingListScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { createTabOptions, useTabBarOptions } from './tabOptions';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function OwnerTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator screenOptions={useTabBarOptions()}>
      <Tabs.Screen
        name="Today"
        getComponent={() => TodayScreen}
        options={createTabOptions(t('tabs.today'), 'today')}
      />
      <Tabs.Screen
        name="Calendar"
        getComponent={() => CalendarScreen}
        options={createTabOptions(t('tabs.calendar'), 'calendar')}
      />
      <Tabs.Screen
        name="Shopping"
        getComponent={() => ShoppingListScreen}
        options={createTabOptions(t('tabs.shopping'), 'basket')}
      />
      <Tabs.Screen
        name="Customers"
        getComponent={() => CustomersScreen}
        options={createTabOptions(t('tabs.customers'), 'people')}
      />
      <Tabs.Screen
        name="Stats"
        getComponent={() => StatsScreen}
        options={createTabOptions(t('tabs.stats'), 'stats-chart')}
      />
    </Tabs.Navigator>
  );
}

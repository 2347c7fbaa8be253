import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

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
        component={TodayScreen}
        options={createTabOptions(t('tabs.today'), 'today')}
      />
    </Tabs.Navigator>
  );
}

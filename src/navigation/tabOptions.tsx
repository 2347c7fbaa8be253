import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { colors } from '../theme/colors';

const TAB_BAR_HEIGHT = 58;

type TabIconName = 'today' | 'calendar' | 'basket' | 'people' | 'stats-chart';

export function useTabBarOptions(): BottomTabNavigationOptions {
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.muted,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: {
      fontSize: 11,
      lineHeight: 15,
      fontWeight: '600',
      marginHorizontal: -5,
      maxWidth: 80,
    },
    tabBarStyle: {
      height: TAB_BAR_HEIGHT + insets.bottom,
      borderTopColor: colors.line,
      elevation: 0,
    },
  };
}

export function createTabOptions(title: string, icon: TabIconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'accent' : 'muted'}
      />
    ),
  };
}

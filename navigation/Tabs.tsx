import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { i18n } from '../i18n';
import { usePermission } from '../store/session/hooks';
import { fonts } from '../styles/tokens';
import { featureStacks } from './featureStacks';
import type { Routes } from './routes';

const tabScreens: Record<string, ComponentType> = Object.assign(
  {},
  ...featureStacks.map(stack => stack.screens),
);
const fullScreens: Record<string, ComponentType> = Object.assign(
  {},
  ...featureStacks.map(stack => stack.fullScreens),
);

interface TabDefinition {
  initialRouteName: keyof Routes;
  label: 'today' | 'customers' | 'board' | 'money' | 'more';
  icon: IconName;
  selectedIcon: IconName;
}

function buildTabOptions(
  tab: TabDefinition,
  route: Partial<Route<string>>,
): BottomTabNavigationOptions {
  const isFullScreen = (getFocusedRouteNameFromRoute(route) ?? '') in fullScreens;
  return {
    title: i18n.t(`common.tabs.${tab.label}`),
    tabBarStyle: isFullScreen ? styles.hiddenTabBar : styles.tabBar,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? tab.selectedIcon : tab.icon}
        size={24}
        color={focused ? 'primary' : 'muted'}
      />
    ),
  };
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- The static API infers it.
function defineTab(tab: TabDefinition) {
  return {
    screen: createNativeStackNavigator({
      initialRouteName: tab.initialRouteName,
      screenOptions: { headerShown: false },
      screens: { ...tabScreens, ...fullScreens },
    }),
    options: ({ route }: { route: Route<string> }) => buildTabOptions(tab, route),
  };
}

function useHasMoneyTab(): boolean {
  return usePermission('documents.edit');
}

const styles = StyleSheet.create({
  // The minimum applies on phones without a home indicator, where the default bar is cramped.
  tabBar: { minHeight: 58 },
  hiddenTabBar: { display: 'none' },
  label: {
    fontFamily: fonts.semiBold,
    fontWeight: 'normal',
    fontSize: 11,
    lineHeight: 14,
    marginHorizontal: -4,
    maxWidth: '130%',
  },
});

export const Tabs = createBottomTabNavigator({
  screenOptions: ({ theme }) => ({
    headerShown: false,
    // Five enlarged labels do not fit. iOS shows a label large while its tab is held.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: styles.label,
    tabBarInactiveTintColor: theme.colors.text,
  }),
  screens: {
    TodayTab: defineTab({
      initialRouteName: 'Today',
      label: 'today',
      icon: 'today-outline',
      selectedIcon: 'today',
    }),
    CustomersTab: defineTab({
      initialRouteName: 'Customers',
      label: 'customers',
      icon: 'people-outline',
      selectedIcon: 'people',
    }),
    BoardTab: defineTab({
      initialRouteName: 'Board',
      label: 'board',
      icon: 'albums-outline',
      selectedIcon: 'albums',
    }),
    MoneyTab: {
      ...defineTab({
        initialRouteName: 'Money',
        label: 'money',
        icon: 'wallet-outline',
        selectedIcon: 'wallet',
      }),
      if: useHasMoneyTab,
    },
    MoreTab: defineTab({
      initialRouteName: 'More',
      label: 'more',
      icon: 'ellipsis-horizontal-circle-outline',
      selectedIcon: 'ellipsis-horizontal-circle',
    }),
  },
}).with(function TranslatedTabs({ Navigator }) {
  // The navigator builds the tab titles again when it renders, which a change of language must cause.
  useTranslation();
  return <Navigator />;
});

import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { useServices } from '../hooks/services';
import { Icon } from '../widgets/Icon';
import { NoticeBar } from './NoticeBar';
import { preloadScreens } from './preload';
import { renderTab, renderTabBar } from './TabBar';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator();

const TABS = (
  [
    { name: 'tune', icon: 'speedometer', first: 'Tuner' },
    { name: 'learn', icon: 'school-outline', first: 'Courses' },
    { name: 'practice', icon: 'target', first: 'Drills' },
    { name: 'songs', icon: 'music', first: 'SongList' },
    { name: 'more', icon: 'dots-horizontal', first: 'Menu' },
  ] as const
).map(({ name, icon, first }) => {
  const stack = <TabStack first={first} />;
  return {
    name,
    renderStack: () => stack,
    tabBarIcon: ({ focused }: { focused: boolean }) => (
      <Icon name={icon} tone={focused ? 'accent' : 'dim'} size={26} />
    ),
  };
});

const TAB_OPTIONS: BottomTabNavigationOptions = {
  headerShown: false,
  tabBarButton: renderTab,
  tabBarStyle: { borderTopWidth: 0, elevation: 0 },
  tabBarLabelStyle: {
    fontFamily: 'System',
    fontSize: 13,
    fontVariant: ['lining-nums'],
  },
  tabBarAllowFontScaling: false,
};

export function AppNavigation(): ReactElement {
  const { t } = useTranslation();
  const { mode, page, panel, accent, dim } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: mode === 'dark',
      colors: {
        ...DefaultTheme.colors,
        background: page,
        card: panel,
        primary: accent,
      },
    }),
    [mode, page, panel, accent],
  );
  const services = useServices();
  useEffect(() => preloadScreens(services), [services]);
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Tabs.Navigator
        tabBar={renderTabBar}
        screenOptions={{ ...TAB_OPTIONS, tabBarInactiveTintColor: dim }}
      >
        {TABS.map(({ name, tabBarIcon, renderStack }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{ title: t(`common.tabs.${name}`), tabBarIcon }}
          >
            {renderStack}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
      <NoticeBar />
    </NavigationContainer>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { NoticeBar } from './NoticeBar';
import { TABS, renderTabBar } from './TabBar';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator();

const tabs = (
  <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    {TABS.map(({ name, first }) => {
      const stack = <TabStack first={first} />;
      return (
        <Tabs.Screen key={name} name={name}>
          {() => stack}
        </Tabs.Screen>
      );
    })}
  </Tabs.Navigator>
);

export function AppNavigation(): ReactElement {
  const { mode, page } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: mode === 'dark',
      colors: { ...DefaultTheme.colors, background: page, card: page },
    }),
    [mode, page],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {tabs}
      <NoticeBar />
    </NavigationContainer>
  );
}

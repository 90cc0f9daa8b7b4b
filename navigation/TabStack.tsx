import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RouteName, Routes } from '../components/routes';
import { guardScreen } from './ScreenGuard';
import { optionsOf } from './screenOptions';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator<Routes>();

/** Every tab can show every screen, so a lesson opens a drill or a song and Back returns to it. */
export function TabStack({ first }: { first: RouteName }): ReactElement {
  const { t } = useTranslation();
  const reducedMotion = useReducedMotion();
  const { left, right } = useSafeAreaInsets();
  return (
    <Stack.Navigator
      initialRouteName={first}
      screenLayout={guardScreen}
      screenOptions={({ route }) => ({
        ...optionsOf(route.name),
        title: t(`screens.${route.name}`),
        contentStyle: { paddingLeft: left, paddingRight: right },
        animation: reducedMotion ? 'none' : 'default',
      })}
    >
      {(Object.keys(SCREENS) as RouteName[]).map(name => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={SCREENS[name] as () => ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}

import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import type { RouteName } from '../components/routes';
import { renderHeader } from './Header';

/** The player taps in time or strums here, so no swipe leaves the screen. */
const PLAYED_ON: RouteName[] = [
  'Drill',
  'TapDelay',
  'Simulation',
  'Metronome',
  'Stand',
];
const TURNING: RouteName[] = ['Simulation', 'Stand'];

export function optionsOf(name: RouteName): NativeStackNavigationOptions {
  const upright =
    !TURNING.includes(name) && !(Platform.OS === 'ios' && Platform.isPad);
  return {
    header: renderHeader,
    headerShown: name !== 'Tuner',
    gestureEnabled: !PLAYED_ON.includes(name),
    // From iOS 26 a swipe anywhere goes back, which would take over sliders and necks.
    fullScreenGestureEnabled: false,
    // Unlike 'all', 'default' respects Android's rotation lock.
    orientation: upright ? 'portrait_up' : 'default',
  };
}

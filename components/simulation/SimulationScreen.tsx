import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSize } from '../../hooks/useSize';
import { Instrument } from './Instrument';

export function SimulationScreen(): ReactElement {
  const [size, onLayout] = useSize();
  return (
    <GestureHandlerRootView onLayout={onLayout}>
      {size && <Instrument {...size} />}
    </GestureHandlerRootView>
  );
}

import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSize } from '../../hooks/useSize';
import { Fill } from '../../Primitives';
import { Instrument } from './Instrument';

export function SimulationScreen(): ReactElement {
  const [size, measured] = useSize();
  return (
    <GestureHandlerRootView>
      <Fill {...measured}>{size && <Instrument {...size} />}</Fill>
    </GestureHandlerRootView>
  );
}

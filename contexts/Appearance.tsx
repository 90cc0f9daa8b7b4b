import {
  useDeferredValue,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { useSetting } from '../hooks/store';
import { useNotation } from '../hooks/useNotation';
import { coloursOf } from '../Palettes';

/** The theme holds every setting that changes how things are drawn. Screens read them from it alone. */
export function Appearance({ children }: PropsWithChildren): ReactElement {
  const [choice] = useSetting('theme');
  const [paletteId] = useSetting('paletteId');
  const [leftHanded] = useSetting('leftHanded');
  const [notation] = useNotation();
  const systemMode = useColorScheme() === 'light' ? 'light' : 'dark';
  const mode = choice === 'system' ? systemMode : choice;
  const theme = useMemo(
    () => ({ ...coloursOf(paletteId, mode), mode, leftHanded, notation }),
    [paletteId, mode, leftHanded, notation],
  );
  // Every mounted screen restyles, which must not hold up the control that was tapped.
  const shown = useDeferredValue(theme);
  return (
    <ThemeProvider theme={shown}>
      <StatusBar
        barStyle={mode === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeProvider>
  );
}

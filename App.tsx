import {
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ThemeProvider } from 'styled-components/native';
import { LanguageProvider } from './contexts/LanguageProvider';
import { ServicesContext } from './hooks/services';
import { useSetting } from './hooks/store';
import { AppNavigation } from './navigation/AppNavigation';
import { coloursOf } from './Palettes';
import { openStore } from './services/openStore';
import type { Ports } from './services/ports';
import { Services } from './services/Services';

function Appearance({ children }: PropsWithChildren): ReactElement {
  const [choice] = useSetting('theme');
  const [paletteId] = useSetting('paletteId');
  const [leftHanded] = useSetting('leftHanded');
  const [notation] = useSetting('notation');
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

export function App({ ports }: { ports: Ports }): ReactElement | null {
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => {
    openStore(ports.storage).then(store =>
      setServices(new Services(ports, store)),
    );
  }, [ports]);

  // Nothing is painted until the theme is known.
  return (
    services && (
      <ServicesContext value={services}>
        <StoreProvider store={services.store}>
          <LanguageProvider>
            <Appearance>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <AppNavigation />
              </SafeAreaProvider>
            </Appearance>
          </LanguageProvider>
        </StoreProvider>
      </ServicesContext>
    )
  );
}

import { useEffect, useState, type ReactElement } from 'react';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { Appearance } from './contexts/Appearance';
import { LanguageProvider } from './contexts/LanguageProvider';
import { ServicesContext } from './hooks/services';
import { AppNavigation } from './navigation/AppNavigation';
import { openStore } from './services/openStore';
import type { Ports } from './services/ports';
import { Services } from './services/Services';

/** Android mounts the app again for each new activity, while the ports and their listeners live on. */
const opened = new WeakMap<Ports, Promise<Services>>();

function servicesFor(ports: Ports): Promise<Services> {
  const services =
    opened.get(ports) ??
    openStore(ports.storage).then(store => new Services(ports, store));
  opened.set(ports, services);
  return services;
}

export function App({ ports }: { ports: Ports }): ReactElement | null {
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => {
    servicesFor(ports).then(setServices);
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

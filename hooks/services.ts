import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Live } from '../services/Live';
import type { ServiceClass, Services } from '../services/Services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('Services are only available inside App');
  }
  return services;
}

export function useService<Service>(Class: ServiceClass<Service>): Service {
  return useServices().get(Class);
}

export function useLive<Value>(live: Live<Value>): Value {
  return useSyncExternalStore(live.subscribe, live.get);
}

/** Renders again only when the chosen part changes. */
export function useLivePart<Value, Part>(
  live: Live<Value>,
  choose: (value: Value) => Part,
): Part {
  return useSyncExternalStore(live.subscribe, () => choose(live.get()));
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ServiceClass } from '../services/Services';
import { useService } from './services';

/** A service that is stopped when the screen is left. */
export function useServiceWhileInFront<Service extends { stop(): void }>(
  Class: ServiceClass<Service>,
): Service {
  const service = useService(Class);
  useFocusEffect(useCallback(() => () => service.stop(), [service]));
  return service;
}

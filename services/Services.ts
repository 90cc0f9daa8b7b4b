import type { AppStore } from '../slices/store';
import type { Ports } from './ports';

export type ServiceClass<Service> = new (services: Services) => Service;

/** Makes each service once, when it is first needed, so launch pays only for the tuner's. */
export class Services {
  private readonly made = new Map<ServiceClass<unknown>, unknown>();

  constructor(
    readonly ports: Ports,
    readonly store: AppStore,
  ) {}

  get<Service>(Class: ServiceClass<Service>): Service {
    if (!this.made.has(Class)) {
      this.made.set(Class, new Class(this));
    }
    return this.made.get(Class) as Service;
  }
}

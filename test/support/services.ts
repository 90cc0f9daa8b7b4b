import { openStore } from '../../services/openStore';
import { Services } from '../../services/Services';
import { fakePorts } from './fakePorts';

export const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

export async function startServices(ports = fakePorts()) {
  const store = await openStore(ports.storage);
  return { ...ports, ports, store, services: new Services(ports, store) };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Ports } from '../services/ports';
import { AudioSession } from './AudioSession';
import { createDocuments } from './documents';
import { createFiles } from './files';
import { createMicrophone } from './microphone';
import { createSharing } from './sharing';
import { system } from './system';

export function createDevicePorts(): Ports {
  const session = new AudioSession();
  const shareFile = createSharing();
  return {
    storage: {
      read: async key => (await AsyncStorage.getItem(key)) ?? null,
      write: (key, value) => AsyncStorage.setItem(key, value),
      keys: () => AsyncStorage.getAllKeys(),
      remove: key => AsyncStorage.removeItem(key),
    },
    microphone: createMicrophone(session),
    sound: session,
    files: createFiles(shareFile),
    documents: createDocuments(shareFile),
    system,
  };
}

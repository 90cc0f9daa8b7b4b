import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AppState, Linking, Share } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
import { trigger } from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';
import type { SystemPort } from '../services/ports';

export const system: SystemPort = {
  subscribe(listener) {
    // iOS is also "inactive" under a dialog or Control Centre, which stops nothing.
    const appState = AppState.addEventListener('change', state => {
      if (state === 'active' || state === 'background') {
        listener(state === 'active' ? 'foreground' : 'background');
      }
    });
    const interruption = AudioManager.addSystemEventListener(
      'interruption',
      ({ type }) =>
        listener(type === 'began' ? 'interrupted' : 'interruptionEnded'),
    );
    return () => {
      appState.remove();
      interruption.remove();
    };
  },
  languages: () => getLocales().map(({ languageTag }) => languageTag),
  keepAwake: on => (on ? activateKeepAwake() : deactivateKeepAwake()),
  hapticTap: () => trigger('impactMedium'),
  openSettings: () => Linking.openSettings(),
  async shareText(title, message) {
    await Share.share({ title, message }, { subject: title });
  },
};

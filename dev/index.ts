import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { App } from '../App';
import { name } from '../app.json';
import type { Ports } from '../services/ports';
import { connectControls } from './controls';
import { browserDocuments } from './ports/documents';
import { createBrowserFiles } from './ports/files';
import { BrowserMicrophone } from './ports/BrowserMicrophone';
import { createBrowserSound } from './ports/sound';
import { BrowserSystem } from './ports/BrowserSystem';

const microphone = new BrowserMicrophone();
const system = new BrowserSystem();
const ports: Ports = {
  storage: {
    read: async key => localStorage.getItem(key),
    write: async (key, value) => localStorage.setItem(key, value),
    keys: async () => Object.keys(localStorage),
    remove: async key => localStorage.removeItem(key),
  },
  microphone,
  sound: createBrowserSound(),
  files: createBrowserFiles(),
  documents: browserDocuments,
  system,
};

// Phones detach the tabs that are out of sight by default; browsers must be asked to.
enableScreens();
connectControls(microphone, system);
AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {
  rootTag: document.getElementById('root'),
  initialProps: { ports },
});

import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name } from '../app.json';
import type { Ports } from '../services/ports';
import { connectControls } from './controls';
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
  },
  microphone,
  sound: createBrowserSound(),
  files: createBrowserFiles(),
  system,
};

connectControls(microphone, system);
AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {
  rootTag: document.getElementById('root'),
  initialProps: { ports },
});

// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { createDevicePorts } from './device';

const ports = createDevicePorts();

function Clavija() {
  return <App ports={ports} />;
}

AppRegistry.registerComponent(name, () => Clavija);

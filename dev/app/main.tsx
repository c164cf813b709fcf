import { devicePorts } from '@island-ride/app/src/adapters';
import { createApp } from '@island-ride/app/src/createApp';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { Demo } from './demo';
import { DemoFrame } from './DemoFrame';
import { browserTab, phone } from './hosts';

const host = Platform.OS === 'web' ? browserTab() : phone();
const demo = new Demo(host, { ...devicePorts(host.serverUrl), ...host.ports });
const App = createApp(demo.ports);

registerRootComponent(() => (
  <DemoFrame demo={demo}>
    <App />
  </DemoFrame>
));
